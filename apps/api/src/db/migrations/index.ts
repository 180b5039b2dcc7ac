import { OPERATIONS_STATEMENTS } from './001-operations';
import { ACCOUNT_STATEMENTS } from './002-accounts';
import { CARD_STATEMENTS } from './003-cards';
import { STAFF_STATEMENTS } from './004-staff';
import { REVIEW_STATEMENTS } from './005-review';
import { EXCHANGE_STATEMENTS } from './006-exchange';
import { PROFILE_STATEMENTS } from './007-profiles';

/** SQL statements by migration name, applied in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string[]> = {
  '001-operations': OPERATIONS_STATEMENTS,
  '002-accounts': ACCOUNT_STATEMENTS,
  '003-cards': CARD_STATEMENTS,
  '004-staff': STAFF_STATEMENTS,
  '005-review': REVIEW_STATEMENTS,
  '006-exchange': EXCHANGE_STATEMENTS,
  '007-profiles': PROFILE_STATEMENTS,
};
