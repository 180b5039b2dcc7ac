import type { ExpertProfile } from '@deckle/shared';
import { sql } from 'kysely';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';

export interface ExpertListing {
  userId: string;
  /** Increases with each change of the expert profile or the profile card. */
  revision: number;
}

const contentColumn = defineEncryptedColumn<Omit<ExpertProfile, 'visible'>>('expert_profiles', 'content');

/** Returns the profiles by user ID. */
export async function findExpertProfiles(store: Store, userIds: string[]): Promise<Map<string, ExpertProfile>> {
  const rows = await store.db.selectFrom('expertProfiles').selectAll().where('id', 'in', userIds).execute();
  return new Map(
    rows.map(({ id, contentEncrypted, listedAt }) => [
      id,
      { ...contentColumn.decrypt(store, id, contentEncrypted), visible: listedAt !== null },
    ]),
  );
}

/** Returns the defaults for a member who has saved nothing yet. */
export async function getExpertProfile(store: Store, userId: string): Promise<ExpertProfile> {
  const profiles = await findExpertProfiles(store, [userId]);
  return profiles.get(userId) ?? { fields: [], skills: [], bio: '', visible: false };
}

export async function upsertExpertProfile(
  store: Store,
  userId: string,
  { visible, ...content }: ExpertProfile,
): Promise<void> {
  const contentEncrypted = contentColumn.encrypt(store, userId, content);
  const listedAt = visible ? store.getNow() : null;
  await store.db
    .insertInto('expertProfiles')
    .values({ id: userId, contentEncrypted, listedAt, revision: 1 })
    .onDuplicateKeyUpdate({
      contentEncrypted,
      listedAt: listedAt && sql<Date>`COALESCE(listed_at, ${listedAt})`,
      revision: sql`revision + 1`,
    })
    .execute();
}

/** Lists the visible experts, most recently listed first. */
export function listExpertListings(store: Store): Promise<ExpertListing[]> {
  return store.db
    .selectFrom('expertProfiles as expert')
    .innerJoin('profileCards as card', 'card.id', 'expert.id')
    .select(['expert.id as userId', sql<number>`expert.revision + card.revision`.as('revision')])
    .where('listedAt', 'is not', null)
    .orderBy('listedAt', 'desc')
    .orderBy('expert.id')
    .execute();
}
