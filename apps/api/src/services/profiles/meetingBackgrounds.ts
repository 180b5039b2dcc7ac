import type { RateLimit } from '../../adapters/rateLimiter';
import { MINUTE_MS } from '../../lib/time';
import { renderMeetingBackground } from '../../views/meetingBackground';
import type { ServiceContext } from '../context';
import { signMediaUrl } from '../mediaUrls';
import { getIssuedProfile, getOnlineCardUrl } from './profileCards';
import { stageProfileImage } from './profileImages';

const BACKGROUNDS_PER_USER: RateLimit = { name: 'meeting_background', maxCount: 10, windowMs: MINUTE_MS };

/** Returns the signed URL of a new image. It stays staged, so it expires by itself. */
export async function createMeetingBackground(context: ServiceContext, userId: string): Promise<string> {
  const { fields, slug } = await getIssuedProfile(context, userId);
  await context.rateLimiter.consume(BACKGROUNDS_PER_USER, userId);
  const png = await renderMeetingBackground(fields, getOnlineCardUrl(context, slug));
  return signMediaUrl(context, userId, await stageProfileImage(context, userId, png, { contentType: 'image/png' }));
}
