import type { Selectable } from 'kysely';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import { readPages } from '../lib/asyncIterables';

type AuditRow = Selectable<Tables['auditEvents']>;

const PAGE_SIZE = 1000;

export interface AuditEvent {
  /** `resource.past_participle`, such as `card.deleted`. */
  action: `${string}.${string}`;
  /** A user or staff ID. Absent for an anonymous caller, a job or an admin command. */
  actorId?: string;
  subjectId?: string;
  bookId?: string;
}

/** Call this in the transaction of the action that it records. Events hold IDs only. */
export async function recordAuditEvent(store: Store, event: AuditEvent): Promise<void> {
  await store.db
    .insertInto('auditEvents')
    .values({ ...event, occurredAt: store.getNow() })
    .execute();
}

/** Reads the events from `since` on, in the order of their IDs, one page at a time. */
export function readAuditPages(store: Pick<Store, 'db'>, since: Date): AsyncIterable<AuditRow[]> {
  return readPages<AuditRow>((lastRow) =>
    store.db
      .selectFrom('auditEvents')
      .selectAll()
      .where('id', '>', lastRow?.id ?? 0)
      .where('occurredAt', '>=', since)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute(),
  );
}

export async function findFirstEventTime(store: Store): Promise<Date | undefined> {
  const query = store.db.selectFrom('auditEvents').select('occurredAt').orderBy('occurredAt').limit(1);
  return (await query.executeTakeFirst())?.occurredAt;
}

export async function findLastEventTime(store: Store, action: AuditEvent['action']): Promise<Date | undefined> {
  const query = store.db.selectFrom('auditEvents').select('occurredAt').where('action', '=', action);
  return (await query.orderBy('occurredAt', 'desc').limit(1).executeTakeFirst())?.occurredAt;
}
