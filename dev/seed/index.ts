import { findStaffByEmail } from '../../apps/api/src/models/staff';
import type { ServiceContext } from '../../apps/api/src/services/context';
import logins from '../logins.json';
import { seedMembers, seedStaff } from './accounts';
import { seedCards } from './cards';
import { seedProfiles } from './profiles';
import { seedReview } from './review';

/** Fills a new database. One that was seeded before is left as it is. */
export async function seedDatabase(context: ServiceContext): Promise<void> {
  if (await findStaffByEmail(context, logins.operators[0]?.email ?? '')) return;
  console.log('Seeding the development database…');
  await seedStaff(context);
  const members = await seedMembers(context);
  await seedProfiles(context, members);
  await seedCards(context, members);
  await seedReview(context, members);
}
