import { z } from 'zod';
import { MAX_BOOK_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type Endpoint,
} from './endpoint';

const bookRoleSchema = z.enum(['admin', 'member']);
export type BookRole = z.output<typeof bookRoleSchema>;

export const sharedBookSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  adminId: idSchema,
  memberCount: z.number(),
  createdAt: timestampSchema,
});
export type SharedBook = z.output<typeof sharedBookSchema>;

const organisationSchema = z.object({ id: idSchema, name: z.string(), emailDomain: z.string() });
export type Organisation = z.output<typeof organisationSchema>;

const organisationMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string().describe("The member's verified address at the organisation's domain."),
});
export type OrganisationMember = z.output<typeof organisationMemberSchema>;

const bookMemberSchema = organisationMemberSchema.extend({ bookId: idSchema, role: bookRoleSchema });
export type BookMember = z.output<typeof bookMemberSchema>;

const bookBodySchema = z.object({ name: createTextSchema(MAX_BOOK_NAME_LENGTH) });

export const organisationEndpoints = {
  getOrganisation: {
    method: 'get',
    path: '/organisation',
    summary: "Get the caller's organisation, or the one that they could join",
    access: 'member',
    response: z.object({
      organisation: organisationSchema.nullable(),
      joinable: z
        .object({ emailDomain: z.string(), name: z.string().nullable().describe('Null if joining creates it.') })
        .nullable(),
    }),
  },
  joinOrganisation: {
    method: 'post',
    path: '/organisation',
    summary: "Join the organisation of the caller's verified e-mail domain, creating it if there is none",
    access: 'member',
    body: z.object({ name: createTextSchema(MAX_DISPLAY_NAME_LENGTH) }),
    response: organisationSchema,
  },
  leaveOrganisation: {
    method: 'delete',
    path: '/organisation',
    summary: 'Leave the organisation and its books',
    access: 'member',
  },
  listOrganisationMembers: {
    method: 'get',
    path: '/organisation/members',
    summary: "List or search the members of the caller's organisation, by name",
    access: 'member',
    query: pageQuerySchema.extend({ q: z.string().max(200).optional() }),
    response: createPageSchema(organisationMemberSchema),
  },
} as const satisfies Record<string, Endpoint>;

export const bookEndpoints = {
  listBooks: {
    method: 'get',
    path: '/books',
    summary: "List the caller's shared books",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(sharedBookSchema),
  },
  createBook: {
    method: 'post',
    path: '/books',
    summary: "Create a shared book in the caller's organisation",
    access: 'member',
    body: bookBodySchema,
    response: sharedBookSchema,
    status: 201,
  },
  getBook: {
    method: 'get',
    path: '/books/:id',
    summary: 'Get a shared book',
    access: 'member',
    params: idParamsSchema,
    response: sharedBookSchema,
  },
  renameBook: {
    method: 'patch',
    path: '/books/:id',
    summary: 'Rename a book, as its admin',
    access: 'member',
    params: idParamsSchema,
    body: bookBodySchema,
    response: sharedBookSchema,
  },
  deleteBook: {
    method: 'delete',
    path: '/books/:id',
    summary: 'Delete a book, as its admin; each card returns to its contributor if still a member, else to the admin',
    access: 'member',
    params: idParamsSchema,
  },
  listBookMembers: {
    method: 'get',
    path: '/books/:id/members',
    summary: "List a book's members",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(bookMemberSchema),
  },
  addBookMember: {
    method: 'post',
    path: '/books/:id/members',
    summary: "Add a member of the book's organisation, as its admin",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ userId: idSchema }),
    response: bookMemberSchema,
    status: 201,
  },
  removeBookMember: {
    method: 'delete',
    path: '/books/:id/members/:userId',
    summary: 'Remove a member as the admin, or leave; the longest-standing member succeeds an admin who leaves',
    access: 'member',
    params: z.object({ id: idSchema, userId: idSchema }),
  },
} as const satisfies Record<string, Endpoint>;
