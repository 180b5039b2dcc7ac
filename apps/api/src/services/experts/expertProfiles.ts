import { expertErrors, type Expert, type ExpertProfile } from '@deckle/shared';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { recordAuditEvent } from '../../models/auditEvents';
import { getExpertProfile, upsertExpertProfile } from '../../models/expertProfiles';
import { getProfile } from '../../models/profileCards';
import { lockUser } from '../../models/users';
import { getIssuedProfile } from '../profiles/profileCards';
import { createExpertView } from './expertViews';

export { getExpertProfile };

/** The directory takes the name and the title from My Card, so a visible profile requires one. */
export function updateExpertProfile(
  store: Store,
  userId: string,
  changes: Partial<ExpertProfile>,
): Promise<ExpertProfile> {
  return runTransaction(store, async (transaction) => {
    await lockUser(transaction, userId);
    const previous = await getExpertProfile(transaction, userId);
    const next = { ...previous, ...changes };
    if (next.visible) await getIssuedProfile(transaction, userId);
    await upsertExpertProfile(transaction, userId, next);
    if (next.visible !== previous.visible)
      await recordAuditEvent(transaction, {
        action: next.visible ? 'expert.listed' : 'expert.hidden',
        actorId: userId,
      });
    return next;
  });
}

/** A hidden profile and an unknown user give the same 404. */
export async function getVisibleExpert(store: Store, expertId: string): Promise<Expert> {
  const expertProfile = await getExpertProfile(store, expertId);
  if (!expertProfile.visible) throw new ApiError(expertErrors.expert_not_found);
  return createExpertView(await getProfile(store, expertId), expertProfile);
}
