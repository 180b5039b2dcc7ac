import { commonErrors } from '@deckle/shared';
import { createHmac } from 'node:crypto';
import { ApiError } from '../lib/apiError';
import { MINUTE_MS } from '../lib/time';
import { isSameSecret } from '../lib/tokens';
import { findMediaObject } from '../models/mediaObjects';
import { requireAccess } from './accessPolicy';
import type { ServiceContext } from './context';
import { readMediaObject } from './media';

const URL_LIFETIME_MS = 10 * MINUTE_MS;

export interface MediaDownload {
  bytes: Buffer;
  contentType: string;
  fileName?: string;
}

interface MediaGrant {
  keyId: number;
  userId: string;
  expiryTime: number;
}

/** Returns `undefined` if the keyring does not hold `keyId`. */
function createToken(
  context: ServiceContext,
  path: string,
  { keyId, userId, expiryTime }: MediaGrant,
): string | undefined {
  const key = context.keyring.findSigningKey(keyId);
  const claims = `${keyId}.${userId}.${expiryTime}`;
  return key && `${claims}.${createHmac('sha256', key).update(`media ${path} ${claims}`).digest('base64url')}`;
}

/** The URL identifies `userId` for one path. It grants nothing by itself: access is checked when it is used. */
export function signMediaUrl(context: ServiceContext, userId: string, path: string): string {
  const grant = {
    keyId: context.keyring.activeKeyId,
    userId,
    expiryTime: context.getNow().getTime() + URL_LIFETIME_MS,
  };
  return `${context.publicUrl}/media/${path}?token=${createToken(context, path, grant)}`;
}

export async function downloadMedia(context: ServiceContext, path: string, token: string): Promise<MediaDownload> {
  const [keyId, userId = '', expiryTime] = token.split('.');
  const grant = { keyId: Number(keyId), userId, expiryTime: Number(expiryTime) };
  const expectedToken = createToken(context, path, grant);
  if (!expectedToken || !isSameSecret(token, expectedToken) || grant.expiryTime <= context.getNow().getTime()) {
    throw new ApiError(commonErrors.forbidden);
  }
  const media = await findMediaObject(context, path);
  if (!media) throw new ApiError(commonErrors.not_found);
  await requireAccess(context, userId, { type: 'media', media });
  return { bytes: await readMediaObject(context, media), contentType: media.contentType, fileName: media.fileName };
}
