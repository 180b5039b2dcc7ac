import type { Store } from '../db/store';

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
