import { bookEndpoints, organisationEndpoints } from '@deckle/shared';
import { slicePage } from '../lib/pagination';
import { listSharedBooks } from '../models/books';
import { addBookMember, listBookMembers, removeBookMember } from '../services/books/bookMembers';
import {
  getOrganisationStatus,
  joinOrganisation,
  leaveOrganisation,
  searchOrganisationMembers,
} from '../services/books/organisations';
import { createSharedBook, deleteSharedBook, getSharedBook, renameSharedBook } from '../services/books/sharedBooks';
import { defineMemberRoute } from './route';

export const organisationRoutes = [
  defineMemberRoute(organisationEndpoints.getOrganisation, ({ context, userId }) =>
    getOrganisationStatus(context, userId),
  ),
  defineMemberRoute(organisationEndpoints.joinOrganisation, ({ context, userId, body }) =>
    joinOrganisation(context, userId, body.name),
  ),
  defineMemberRoute(organisationEndpoints.leaveOrganisation, ({ context, userId }) =>
    leaveOrganisation(context, userId),
  ),
  defineMemberRoute(organisationEndpoints.listOrganisationMembers, async ({ context, userId, query }) =>
    slicePage(await searchOrganisationMembers(context, userId, query.q ?? ''), query),
  ),
];

export const bookRoutes = [
  defineMemberRoute(bookEndpoints.listBooks, async ({ context, userId, query }) =>
    slicePage(await listSharedBooks(context, userId), query),
  ),
  defineMemberRoute(bookEndpoints.createBook, ({ context, userId, body }) =>
    createSharedBook(context, userId, body.name),
  ),
  defineMemberRoute(bookEndpoints.getBook, ({ context, userId, params }) => getSharedBook(context, userId, params.id)),
  defineMemberRoute(bookEndpoints.renameBook, ({ context, userId, params, body }) =>
    renameSharedBook(context, userId, params.id, body.name),
  ),
  defineMemberRoute(bookEndpoints.deleteBook, ({ context, userId, params }) =>
    deleteSharedBook(context, userId, params.id),
  ),
  defineMemberRoute(bookEndpoints.listBookMembers, async ({ context, userId, params, query }) =>
    slicePage(await listBookMembers(context, userId, params.id), query),
  ),
  defineMemberRoute(bookEndpoints.addBookMember, ({ context, userId, params, body }) =>
    addBookMember(context, userId, params.id, body.userId),
  ),
  defineMemberRoute(bookEndpoints.removeBookMember, ({ context, userId, params }) =>
    removeBookMember(context, userId, params.id, params.userId),
  ),
];
