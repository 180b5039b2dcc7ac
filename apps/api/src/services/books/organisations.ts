import {
  bookErrors,
  createSearchText,
  matchesSearchQuery,
  parseSearchQuery,
  type EndpointResponse,
  type Organisation,
  type organisationEndpoints,
  type OrganisationMember,
} from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { isFreeMailDomain } from '../../lib/freeMailDomains';
import { recordAuditEvent } from '../../models/auditEvents';
import { listSharedBooks } from '../../models/books';
import {
  deleteOrganisationIfEmpty,
  findOrganisationByDomain,
  getOrganisation,
  insertOrganisation,
} from '../../models/organisations';
import { listUserEmails } from '../../models/userEmails';
import { getUser, listOrganisationUserIds, updateUser } from '../../models/users';
import type { ServiceContext } from '../context';
import { removeBookMember } from './bookMembers';
import { describeMembers, getEmailDomain } from './memberDirectory';
import { requireOrganisationId } from './sharedBooks';

/** Returns the domains of the user's verified addresses, the work address first. */
async function listVerifiedDomains(context: ServiceContext, userId: string): Promise<string[]> {
  return (await listUserEmails(context, [userId]))
    .filter((email) => email.isVerified)
    .map((email) => getEmailDomain(email.address));
}

export async function getOrganisationStatus(
  context: ServiceContext,
  userId: string,
): Promise<EndpointResponse<typeof organisationEndpoints.getOrganisation>> {
  const { orgId } = await getUser(context, userId);
  if (orgId) return { organisation: await getOrganisation(context, orgId), joinable: null };
  const emailDomain = (await listVerifiedDomains(context, userId)).find((domain) => !isFreeMailDomain(domain));
  if (!emailDomain) return { organisation: null, joinable: null };
  const name = (await findOrganisationByDomain(context, emailDomain))?.name ?? null;
  return { organisation: null, joinable: { emailDomain, name } };
}

export function joinOrganisation(context: ServiceContext, userId: string, name: string): Promise<Organisation> {
  return runTransaction(context, async (transaction) => {
    const { orgId } = await getUser(transaction, userId, { forUpdate: true });
    if (orgId) return getOrganisation(transaction, orgId);
    const domains = await listVerifiedDomains(transaction, userId);
    const emailDomain = domains.find((domain) => !isFreeMailDomain(domain));
    if (!emailDomain)
      throw new ApiError(domains.length === 0 ? bookErrors.email_not_verified : bookErrors.free_mail_domain);
    const organisation =
      (await findOrganisationByDomain(transaction, emailDomain)) ??
      (await insertOrganisation(transaction, { id: randomUUID(), name, emailDomain }));
    await updateUser(transaction, userId, { orgId: organisation.id });
    await recordAuditEvent(transaction, { action: 'organisation.joined', actorId: userId, subjectId: organisation.id });
    return organisation;
  });
}

export function leaveOrganisation(context: ServiceContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { orgId } = await getUser(transaction, userId, { forUpdate: true });
    if (!orgId) return;
    for (const book of await listSharedBooks(transaction, userId))
      await removeBookMember(transaction, userId, book.id, userId);
    await updateUser(transaction, userId, { orgId: null });
    await deleteOrganisationIfEmpty(transaction, orgId);
    await recordAuditEvent(transaction, { action: 'organisation.left', actorId: userId, subjectId: orgId });
  });
}

export async function searchOrganisationMembers(
  context: ServiceContext,
  userId: string,
  query: string,
): Promise<OrganisationMember[]> {
  const orgId = await requireOrganisationId(context, userId);
  const terms = parseSearchQuery(query);
  const members = await describeMembers(context, orgId, await listOrganisationUserIds(context, orgId));
  return members.filter(({ displayName, email }) =>
    matchesSearchQuery(createSearchText({ fullName: displayName, company: email }), terms),
  );
}
