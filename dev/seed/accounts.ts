import { CARD_LANGUAGES } from '@deckle/shared';
import { adoptVerifiedAddress } from '../../apps/api/src/services/accounts/emailAddresses';
import { signUp } from '../../apps/api/src/services/accounts/signIn';
import { joinOrganisation } from '../../apps/api/src/services/books/organisations';
import type { ServiceContext } from '../../apps/api/src/services/context';
import { provisionStaffMember } from '../../apps/api/src/services/staff/staffAccounts';
import logins from '../logins.json';

/** User IDs by the local part of the member's address. */
export type SeededMembers = Record<'maya' | 'ben' | 'yuki' | 'kenji', string>;

const ORGANISATION_NAMES: Record<string, string> = { 'harbourline.example': 'Harbourline', 'aoba.example': '青葉計測' };

export async function seedStaff(context: ServiceContext): Promise<void> {
  const languages = [...CARD_LANGUAGES];
  for (const login of logins.operators) await provisionStaffMember(context, { ...login, role: 'operator', languages });
  for (const login of logins.supervisors)
    await provisionStaffMember(context, { ...login, role: 'supervisor', languages });
}

export async function seedMembers(context: ServiceContext): Promise<SeededMembers> {
  const entries: [string, string][] = [];
  for (const login of logins.members) {
    const [localPart = '', domain = ''] = login.email.split('@');
    const { user } = await signUp(context, { clientAddress: 'seed', language: 'en' }, login);
    await adoptVerifiedAddress(context, { userId: user.id, kind: 'account', address: login.email });
    await joinOrganisation(context, user.id, ORGANISATION_NAMES[domain] ?? domain);
    entries.push([localPart, user.id]);
  }
  return Object.fromEntries(entries) as SeededMembers;
}
