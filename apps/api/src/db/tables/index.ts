import type { AccountTables } from './accounts';
import type { CardTables } from './cards';
import type { ExchangeTables } from './exchange';
import type { OperationsTables } from './operations';
import type { ProfileTables } from './profiles';
import type { ReviewTables } from './review';
import type { StaffTables } from './staff';

/** The current schema, with SQL's snake_case names in camelCase. */
export type Tables = OperationsTables &
  AccountTables &
  CardTables &
  StaffTables &
  ReviewTables &
  ExchangeTables &
  ProfileTables;
