import { runTransaction, type Store } from '../../db/store';
import { recordAuditEvent } from '../../models/auditEvents';
import { retainMedia } from '../../models/mediaObjects';
import { getProfile, upsertProfile, type StoredProfile } from '../../models/profileCards';
import { listUserEmails } from '../../models/userEmails';
import { lockUser } from '../../models/users';
import type { ServiceContext } from '../context';
import { enqueueLinkSync } from '../linking/linkJobs';
import { discardMedia } from '../media';

/** Returns the profile's e-mail address, in lower case, if its member has verified it. */
export async function findVerifiedProfileAddress(
  store: Store,
  { userId, fields }: StoredProfile,
): Promise<string | null> {
  const emails = await listUserEmails(store, [userId]);
  return (
    emails.find(({ address, isVerified }) => isVerified && address === fields.email?.toLowerCase())?.address ?? null
  );
}

async function auditProfileChange(store: Store, previous: StoredProfile, next: StoredProfile): Promise<void> {
  const actions = [
    next.allowLinking !== previous.allowLinking && (next.allowLinking ? 'linking.allowed' : 'linking.withdrawn'),
    next.isPublic !== previous.isPublic && (next.isPublic ? 'online_card.published' : 'online_card.hidden'),
    next.slug !== previous.slug && 'online_card.issued',
  ] as const;
  for (const action of actions) if (action) await recordAuditEvent(store, { action, actorId: next.userId });
}

/** Every write of a profile goes through this function, which keeps its photo and the linked cards in step. */
export function changeProfile(
  context: ServiceContext,
  userId: string,
  getChanges: (profile: StoredProfile) => Partial<Omit<StoredProfile, 'userId' | 'linkAddress'>>,
): Promise<StoredProfile> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const previous = await getProfile(transaction, userId);
    const next = { ...previous, ...getChanges(previous) };
    next.linkAddress = next.allowLinking ? await findVerifiedProfileAddress(transaction, next) : null;
    await upsertProfile(transaction, next);
    if (next.photo !== previous.photo) {
      if (next.photo) await retainMedia(transaction, [next.photo.path]);
      if (previous.photo) await discardMedia(transaction, { paths: [previous.photo.path] });
    }
    await enqueueLinkSync(transaction, previous, next);
    await auditProfileChange(transaction, previous, next);
    return next;
  });
}

/** Call this in the transaction that changes the member's verified addresses. */
export async function refreshLinkAddress(transaction: ServiceContext, userId: string): Promise<void> {
  if ((await getProfile(transaction, userId)).allowLinking) await changeProfile(transaction, userId, () => ({}));
}
