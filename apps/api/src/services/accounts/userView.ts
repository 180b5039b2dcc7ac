import type { User } from '@deckle/shared';
import type { Store } from '../../db/store';
import { listPendingVerifications } from '../../models/emailVerifications';
import { findVerifiedEmail, listUserEmails } from '../../models/userEmails';
import { getUser } from '../../models/users';

export async function getUserView(store: Store, userId: string): Promise<User> {
  const emails = await listUserEmails(store, [userId]);
  const verifications = await listPendingVerifications(store, userId);
  const { settings, orgId, createdAt } = await getUser(store, userId);
  const { address = '', isVerified = false } = emails.find(({ kind }) => kind === 'account') ?? {};
  return {
    id: userId,
    ...settings,
    email: address,
    isEmailVerified: isVerified,
    mustChangeEmail: !isVerified && (await findVerifiedEmail(store, address)) !== undefined,
    pendingEmail: verifications.find(({ kind }) => kind === 'account')?.address ?? null,
    workEmail: emails.find(({ kind }) => kind === 'work')?.address ?? null,
    pendingWorkEmail: verifications.find(({ kind }) => kind === 'work')?.address ?? null,
    orgId,
    createdAt: createdAt.toISOString(),
  };
}
