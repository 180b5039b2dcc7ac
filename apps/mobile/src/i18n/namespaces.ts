import { auth } from './messages/auth';
import { books } from './messages/books';
import { cardDetail } from './messages/cardDetail';
import { cards } from './messages/cards';
import { common } from './messages/common';
import { exchange } from './messages/exchange';
import { experts } from './messages/experts';
import { profile } from './messages/profile';
import { scan } from './messages/scan';
import { settings } from './messages/settings';
import { sharing } from './messages/sharing';

export const namespaces = {
  auth,
  books,
  cardDetail,
  cards,
  common,
  exchange,
  sharing,
  experts,
  profile,
  scan,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}
