import type { Organisation } from '@deckle/shared';
import { defineEncryptedColumn, defineIndexedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

const nameColumn = defineEncryptedColumn<string>('organisations', 'name');
const domainColumn = defineIndexedColumn('organisations', 'domain');

function decodeOrganisation(
  store: Store,
  { id, nameEncrypted, domainEncrypted }: Tables['organisations'],
): Organisation {
  return {
    id,
    name: nameColumn.decrypt(store, id, nameEncrypted),
    emailDomain: domainColumn.decrypt(store, id, domainEncrypted),
  };
}

export async function getOrganisation(store: Store, orgId: string): Promise<Organisation> {
  return decodeOrganisation(
    store,
    await store.db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow(),
  );
}

export async function findOrganisationByDomain(store: Store, emailDomain: string): Promise<Organisation | undefined> {
  const row = await store.db
    .selectFrom('organisations')
    .selectAll()
    .where('domainIndex', 'in', domainColumn.computeLookupIndexes(store, emailDomain))
    .executeTakeFirst();
  return row && decodeOrganisation(store, row);
}

/** Returns `organisation`, or the one that a concurrent transaction created for the same domain. */
export async function insertOrganisation(store: Store, organisation: Organisation): Promise<Organisation> {
  const { id, name, emailDomain } = organisation;
  const domainIndex = domainColumn.computeIndex(store, emailDomain);
  await store.db
    .insertInto('organisations')
    .values({
      id,
      nameEncrypted: nameColumn.encrypt(store, id, name),
      domainEncrypted: domainColumn.encrypt(store, id, emailDomain),
      domainIndex,
    })
    .onDuplicateKeyUpdate({ domainIndex })
    .execute();
  return (await findOrganisationByDomain(store, emailDomain)) ?? organisation;
}

export async function deleteOrganisationIfEmpty(store: Store, orgId: string): Promise<void> {
  const members = store.db.selectFrom('users').select('id').where('orgId', '=', orgId);
  await store.db
    .deleteFrom('organisations')
    .where('id', '=', orgId)
    .where(({ not, exists }) => not(exists(members)))
    .execute();
}
