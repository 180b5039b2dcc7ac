import { AddMembersScreen } from '../../screens/books/AddMembersScreen';
import { BookScreen } from '../../screens/books/BookScreen';
import { OrganisationScreen } from '../../screens/books/OrganisationScreen';
import type { RouteTable } from '../types';

export type BooksParamList = {
  Book: { bookId: string };
  AddMembers: { bookId: string };
  Organisation: undefined;
};

export const bookRoutes: RouteTable<BooksParamList> = {
  Book: { path: 'books/:bookId', tab: 'Books', component: BookScreen },
  AddMembers: { path: 'books/:bookId/add-members', tab: 'Books', component: AddMembersScreen },
  Organisation: { path: 'organisation', tab: 'Books', component: OrganisationScreen },
};
