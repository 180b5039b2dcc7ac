import type { OrganisationMember } from '@deckle/shared';
import type { Store } from '../../db/store';
import { getOrganisation } from '../../models/organisations';
import { listUserEmails } from '../../models/userEmails';
import { findUsers } from '../../models/users';

export function getEmailDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1);
}

/** Returns, by name, those of `userIds` who belong to the organisation and have a verified address at its domain. */
export async function describeMembers(store: Store, orgId: string, userIds: string[]): Promise<OrganisationMember[]> {
  const { emailDomain } = await getOrganisation(store, orgId);
  const emails = (await listUserEmails(store, userIds)).filter(
    ({ address, isVerified }) => isVerified && getEmailDomain(address) === emailDomain,
  );
  const addressesByUser = new Map(emails.map((email) => [email.userId, email.address]));
  return (await findUsers(store, userIds))
    .flatMap((user) => {
      const email = addressesByUser.get(user.id);
      return email && user.orgId === orgId ? { userId: user.id, displayName: user.settings.displayName, email } : [];
    })
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
}
