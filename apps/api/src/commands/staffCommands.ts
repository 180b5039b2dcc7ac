import { CARD_LANGUAGES, emailAddressSchema, STAFF_ROLES, type StaffMember } from '@deckle/shared';
import { Argument, Command, Option } from 'commander';
import type { Store } from '../db/store';
import { OperationalError } from '../lib/operationalError';
import { findStaffByEmail, listStaffMembers } from '../models/staff';
import { registerActiveKey } from '../services/operations/keyRegistry';
import { changeStaffAccess, provisionStaffMember, type NewStaffMember } from '../services/staff/staffAccounts';
import { createArgumentParser, openStore } from './commandContext';

async function getStaffMember(store: Store, email: string): Promise<StaffMember> {
  const staff = await findStaffByEmail(store, email);
  if (!staff) throw new OperationalError('No staff account has that address. See "staff list".');
  return staff.member;
}

async function issueCredentials(store: Store, member: NewStaffMember): Promise<void> {
  await registerActiveKey(store);
  console.log(JSON.stringify(await provisionStaffMember(store, member), null, 2));
}

async function createStaffMember(email: string, options: Pick<StaffMember, 'role' | 'languages'>): Promise<void> {
  const store = await openStore();
  if (await findStaffByEmail(store, email))
    throw new OperationalError('That address has an account. See "staff reset".');
  await issueCredentials(store, { email, ...options });
}

async function resetStaffMember(email: string): Promise<void> {
  const store = await openStore();
  await issueCredentials(store, await getStaffMember(store, email));
}

async function disableStaffMember(email: string): Promise<void> {
  const store = await openStore();
  await changeStaffAccess(store, (await getStaffMember(store, email)).id, false);
  console.log('The account is disabled, and its sessions have ended.');
}

async function printStaffMembers(): Promise<void> {
  for (const member of await listStaffMembers(await openStore())) console.log(JSON.stringify(member));
}

const emailArgument = new Argument('<email>', 'the sign-in address').argParser(
  createArgumentParser(emailAddressSchema),
);

export const staffCommand = new Command('staff').description("manage the operator console's accounts");
staffCommand
  .command('create')
  .description('create an account, and print its password and TOTP secret')
  .addArgument(emailArgument)
  .addOption(new Option('--role <role>').choices(STAFF_ROLES).default('operator'))
  .addOption(new Option('--languages <languages...>', 'what an operator reads').choices(CARD_LANGUAGES).default(['en']))
  .action(createStaffMember);
staffCommand
  .command('reset')
  .description('issue new credentials, end the sessions and enable the account')
  .addArgument(emailArgument)
  .action(resetStaffMember);
staffCommand.command('disable').description('disable an account').addArgument(emailArgument).action(disableStaffMember);
staffCommand.command('list').description('print the accounts as JSON lines').action(printStaffMembers);
