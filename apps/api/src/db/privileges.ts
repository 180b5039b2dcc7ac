import { DEFAULT_MIGRATION_TABLE, sql, type Kysely } from 'kysely';
import { OperationalError } from '../lib/operationalError';
import { listTables } from './introspection';
import { hasErrorCode } from './store';
import type { Tables } from './tables';

// Privileges keep the audit log append-only. A trigger would not: TRUNCATE bypasses it, and creating one needs SUPER
// while the binary log is on.

const SCHEMA_CHANGING_GRANT = /\b(ALL PRIVILEGES|ALTER|DROP|TRIGGER)\b.* ON /;

/** Lets `user` read and write every table, but only read and append to the audit log. */
export async function grantRuntimePrivileges(db: Kysely<Tables>, user: string): Promise<void> {
  const grantPrivileges = (privileges: string, table: string): Promise<unknown> =>
    sql`GRANT ${sql.raw(privileges)} ON ${sql.table(table)} TO ${user}@'%'`.execute(db).catch((error) => {
      if (!hasErrorCode(error, 'ER_CANT_CREATE_USER_WITH_GRANT')) throw error;
      throw new OperationalError(`DATABASE_RUNTIME_USER: MySQL has no account ${user}@'%'. See deploy/accounts.sql.`);
    });
  for (const { name } of await listTables(db)) {
    await grantPrivileges(name === 'audit_events' ? 'SELECT, INSERT' : 'SELECT, INSERT, UPDATE, DELETE', name);
  }
  await grantPrivileges('SELECT', DEFAULT_MIGRATION_TABLE);
}

async function isStatementAllowed(db: Kysely<Tables>, statement: string): Promise<boolean> {
  try {
    await sql.raw(statement).execute(db);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ER_TABLEACCESS_DENIED_ERROR')) return false;
    // The account has the privilege on another column.
    if (hasErrorCode(error, 'ER_COLUMNACCESS_DENIED_ERROR')) return true;
    throw error;
  }
}

/** Whether the connected account can change or remove an audit event. The probes match no row. */
export async function canAlterAuditLog(db: Kysely<Tables>): Promise<boolean> {
  const { rows: grants } = await sql<object>`SHOW GRANTS`.execute(db);
  return (
    grants.flatMap(Object.values).some((grant) => SCHEMA_CHANGING_GRANT.test(grant)) ||
    (await isStatementAllowed(db, 'UPDATE audit_events SET action = action WHERE FALSE')) ||
    (await isStatementAllowed(db, 'DELETE FROM audit_events WHERE FALSE'))
  );
}
