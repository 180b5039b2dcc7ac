import { accountErrors, bookErrors, type User } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteEmailVerification } from '../../models/emailVerifications';
import { deletePasswordResets } from '../../models/passwordResets';
import {
  deleteUserEmail,
  findVerifiedEmail,
  listUserEmails,
  replaceUserEmail,
  type UserEmail,
} from '../../models/userEmails';
import { getUser, type StoredUser } from '../../models/users';
import { describeMembers } from '../books/memberDirectory';
import type { ServiceContext } from '../context';
import { refreshLinkAddress } from '../profiles/profileWrites';
import { getUserView } from './userView';

export type AddressClaim = Omit<UserEmail, 'isVerified'>;

export async function requireUnclaimedAddress(context: ServiceContext, claim: AddressClaim): Promise<void> {
  const holder = await findVerifiedEmail(context, claim.address);
  if (holder)
    throw new ApiError(
      holder.userId === claim.userId ? accountErrors.email_already_verified : accountErrors.email_taken,
    );
}

async function lacksOrganisationAddress(context: ServiceContext, user: StoredUser): Promise<boolean> {
  return user.orgId !== null && (await describeMembers(context, user.orgId, [user.id])).length === 0;
}

/** Runs `applyChange`, and rolls it back if the member keeps no verified address at their organisation's domain. */
function changeAddresses(
  context: ServiceContext,
  userId: string,
  applyChange: (transaction: ServiceContext, user: StoredUser) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const user = await getUser(transaction, userId, { forUpdate: true });
    await applyChange(transaction, user);
    if (await lacksOrganisationAddress(transaction, user)) throw new ApiError(bookErrors.organisation_requires_email);
    await refreshLinkAddress(transaction, userId);
    await recordAuditEvent(transaction, { action: 'email.changed', actorId: userId });
  });
}

export function adoptVerifiedAddress(context: ServiceContext, { userId, kind, address }: AddressClaim): Promise<void> {
  return changeAddresses(context, userId, async (transaction, user) => {
    await requireUnclaimedAddress(transaction, { userId, kind, address });
    const [previousEmail] = await listUserEmails(transaction, [userId]);
    await replaceUserEmail(transaction, { userId, kind, address, isVerified: true });
    await deleteEmailVerification(transaction, userId, kind);
    await deletePasswordResets(transaction, userId);
    // A member who moves their sign-in away from the organisation's domain keeps the old address as the work address.
    if (previousEmail?.kind === 'account' && (await lacksOrganisationAddress(transaction, user))) {
      await replaceUserEmail(transaction, { ...previousEmail, kind: 'work' });
    }
  });
}

export async function removeWorkEmail(context: ServiceContext, userId: string): Promise<User> {
  await changeAddresses(context, userId, async (transaction) => {
    await deleteUserEmail(transaction, userId, 'work');
    await deleteEmailVerification(transaction, userId, 'work');
  });
  return getUserView(context, userId);
}
