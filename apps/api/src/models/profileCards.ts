import type { CardFields, ProfilePhoto, ProfileSettings } from '@deckle/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import { defineEncryptedColumn, defineIndexedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

interface ProfileDocument extends ProfileSettings {
  fields: CardFields;
  photo: ProfilePhoto | null;
  /** The UID of the vCard. It survives edits and a replaced link. */
  vCardUid: string;
}

export interface StoredProfile extends ProfileDocument {
  userId: string;
  slug: string | null;
  /** `fields.email` in lower case, while the member consents to linking and has verified that address. */
  linkAddress: string | null;
}

type ProfileQuery = SelectQueryBuilder<Tables, 'profileCards', object>;

const contentColumn = defineEncryptedColumn<ProfileDocument>('profile_cards', 'content');
const slugColumn = defineIndexedColumn('profile_cards', 'slug');
const linkAddressColumn = defineIndexedColumn('profile_cards', 'link_address');

async function selectProfiles(
  store: Store,
  refineQuery: (query: ProfileQuery) => ProfileQuery,
): Promise<StoredProfile[]> {
  const rows = await refineQuery(store.db.selectFrom('profileCards'))
    .select(['id', 'contentEncrypted', 'slugEncrypted', 'linkAddressEncrypted'])
    .execute();
  return rows.map(({ id, contentEncrypted, slugEncrypted, linkAddressEncrypted }) => ({
    ...contentColumn.decrypt(store, id, contentEncrypted),
    userId: id,
    slug: slugEncrypted && slugColumn.decrypt(store, id, slugEncrypted),
    linkAddress: linkAddressEncrypted && linkAddressColumn.decrypt(store, id, linkAddressEncrypted),
  }));
}

export async function findProfiles(
  store: Store,
  userIds: string[],
  { forShare = false } = {},
): Promise<StoredProfile[]> {
  if (userIds.length === 0) return [];
  return selectProfiles(store, (query) => (forShare ? query.forShare() : query).where('id', 'in', userIds));
}

/** Returns the defaults for a member who has saved nothing yet. */
export async function getProfile(
  store: Store,
  userId: string,
  options?: { forShare: boolean },
): Promise<StoredProfile> {
  const [profile] = await findProfiles(store, [userId], options);
  return (
    profile ?? {
      userId,
      fields: {},
      photo: null,
      vCardUid: randomUUID(),
      slug: null,
      linkAddress: null,
      isPublic: true,
      allowLinking: false,
      hasSeenSetup: false,
    }
  );
}

export async function findProfileBySlug(store: Store, slug: string): Promise<StoredProfile | undefined> {
  const indexes = slugColumn.computeLookupIndexes(store, slug);
  return (await selectProfiles(store, (query) => query.where('slugIndex', 'in', indexes)))[0];
}

/** The shared lock makes a concurrent change of a profile wait, so that its job sees the cards of this transaction. */
export async function lockLinkableProfiles(store: Store, addresses: string[]): Promise<StoredProfile[]> {
  if (addresses.length === 0) return [];
  const indexes = addresses.flatMap((address) => linkAddressColumn.computeLookupIndexes(store, address));
  return selectProfiles(store, (query) => query.where('linkAddressIndex', 'in', indexes).forShare());
}

export async function upsertProfile(store: Store, profile: StoredProfile): Promise<void> {
  const { userId: id, slug, linkAddress, ...document } = profile;
  const values = {
    contentEncrypted: contentColumn.encrypt(store, id, document),
    slugEncrypted: slug ? slugColumn.encrypt(store, id, slug) : null,
    slugIndex: slug ? slugColumn.computeIndex(store, slug) : null,
    linkAddressEncrypted: linkAddress ? linkAddressColumn.encrypt(store, id, linkAddress) : null,
    linkAddressIndex: linkAddress ? linkAddressColumn.computeIndex(store, linkAddress) : null,
    updatedAt: store.getNow(),
  };
  await store.db
    .insertInto('profileCards')
    .values({ id, revision: 1, ...values })
    .onDuplicateKeyUpdate({ revision: sql`revision + 1`, ...values })
    .execute();
}
