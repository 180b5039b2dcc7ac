import {
  EXCHANGE_COOLDOWN_DAYS,
  expertErrors,
  profileErrors,
  type ExchangeRequest,
  type ExpertDetail,
  type expertEndpoints,
  type Page,
  type ParsedEndpointInput,
} from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { createPage, decodeCursor } from '../../lib/pagination';
import { addMilliseconds, DAY_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import {
  deleteExchangeRequest,
  findExchangeRequest,
  listUserExchangeRequests,
  replaceExchangeRequest,
  updateExchangeAnswer,
  type ExchangeParties,
  type StoredExchangeRequest,
} from '../../models/exchangeRequests';
import { findProfiles, getProfile, type StoredProfile } from '../../models/profileCards';
import { lockUser } from '../../models/users';
import { renderExchangeAcceptedMail, renderExchangeRequestMail } from '../../views/mail/expertMail';
import type { ServiceContext } from '../context';
import { notifyMember } from '../mail';
import { addProfileToBook } from '../profiles/onlineCards';
import { getIssuedProfile } from '../profiles/profileCards';
import { getVisibleExpert } from './expertProfiles';
import { createIntroduction, createRequestView } from './expertViews';

type RequestListQuery = ParsedEndpointInput<typeof expertEndpoints.listExchangeRequests>['query'];

export const REQUESTS_PER_MEMBER: RateLimit = { name: 'exchange_request', maxCount: 10, windowMs: DAY_MS };
/** Bounds the mail that withdrawing and asking again can cause. */
const REQUESTS_PER_PAIR: RateLimit = { name: 'exchange_pair', maxCount: 2, windowMs: 7 * DAY_MS };

async function getLinkableProfile(store: Store, userId: string): Promise<StoredProfile> {
  const profile = await getIssuedProfile(store, userId);
  if (!profile.linkAddress) throw new ApiError(expertErrors.linking_required);
  return profile;
}

async function lockParties(transaction: Store, { requesterId, expertId }: ExchangeParties): Promise<void> {
  for (const userId of [requesterId, expertId].sort()) await lockUser(transaction, userId);
}

function notifyParty(
  transaction: ServiceContext,
  userId: string,
  renderMail: typeof renderExchangeRequestMail,
  counterpart: StoredProfile,
): Promise<void> {
  return notifyMember(transaction, userId, ({ isExchangeMailEnabled, language }) =>
    isExchangeMailEnabled
      ? renderMail(language, createIntroduction(counterpart).name, transaction.publicUrl)
      : undefined,
  );
}

/** Returns the pending request between the parties or, failing that, the requester's recently answered one. */
async function findBlockingRequest(
  store: Store,
  { requesterId, expertId }: ExchangeParties,
): Promise<StoredExchangeRequest | undefined> {
  const received = await findExchangeRequest(store, { requesterId: expertId, expertId: requesterId });
  if (received?.state === 'pending') return received;
  const sent = await findExchangeRequest(store, { requesterId, expertId });
  const cooldownStart = addMilliseconds(store.getNow(), -EXCHANGE_COOLDOWN_DAYS * DAY_MS);
  return sent?.answeredAt && sent.answeredAt <= cooldownStart ? undefined : sent;
}

/** Returns the requester's pending request. Throws a 409 if another request rules out a new one. */
async function findRepeatedRequest(store: Store, parties: ExchangeParties): Promise<StoredExchangeRequest | undefined> {
  const request = await findBlockingRequest(store, parties);
  if (request?.answeredAt) throw new ApiError(expertErrors.exchange_cooldown);
  if (request?.requesterId === parties.expertId) throw new ApiError(expertErrors.exchange_request_received);
  return request;
}

export async function getExpertDetail(store: Store, userId: string, expertId: string): Promise<ExpertDetail> {
  const expert = await getVisibleExpert(store, expertId);
  const request = await findBlockingRequest(store, { requesterId: userId, expertId });
  return { ...expert, exchangeRequest: request ? createRequestView(request, await getProfile(store, expertId)) : null };
}

async function sendRequest(
  context: ServiceContext,
  parties: ExchangeParties,
  message: string,
): Promise<StoredExchangeRequest> {
  const requester = await getLinkableProfile(context, parties.requesterId);
  await context.rateLimiter.consume(REQUESTS_PER_MEMBER, parties.requesterId);
  await context.rateLimiter.consume(REQUESTS_PER_PAIR, `${parties.requesterId} ${parties.expertId}`);
  return runTransaction(context, async (transaction) => {
    await lockParties(transaction, parties);
    const concurrentRequest = await findRepeatedRequest(transaction, parties);
    if (concurrentRequest) return concurrentRequest;
    const request: StoredExchangeRequest = {
      ...parties,
      id: randomUUID(),
      state: 'pending',
      message,
      createdAt: context.getNow(),
      answeredAt: null,
    };
    await replaceExchangeRequest(transaction, request);
    await notifyParty(transaction, parties.expertId, renderExchangeRequestMail, requester);
    return request;
  });
}

export async function requestExchange(
  context: ServiceContext,
  parties: ExchangeParties,
  message: string,
): Promise<ExchangeRequest> {
  if (parties.requesterId === parties.expertId) throw new ApiError(profileErrors.own_card);
  await getVisibleExpert(context, parties.expertId);
  const request = (await findRepeatedRequest(context, parties)) ?? (await sendRequest(context, parties, message));
  return createRequestView(request, await getProfile(context, parties.expertId));
}

export async function listExchangeRequests(
  store: Store,
  userId: string,
  { cursor, limit, ...filter }: RequestListQuery,
): Promise<Page<ExchangeRequest>> {
  const requests = await listUserExchangeRequests(store, userId, {
    ...filter,
    after: decodeCursor(cursor),
    limit: limit + 1,
  });
  const getCounterpartId = ({ requesterId, expertId }: ExchangeParties): string =>
    requesterId === userId ? expertId : requesterId;
  const counterparts = await findProfiles(store, requests.map(getCounterpartId));
  const page = createPage(requests, limit);
  const items = page.items.flatMap((request) => {
    const counterpart = counterparts.find((profile) => profile.userId === getCounterpartId(request));
    return counterpart ? createRequestView(request, counterpart) : [];
  });
  return { ...page, items };
}

/** Locks the request and its parties. It is not found unless `userId` is the party in `role`. */
async function lockRequest(
  transaction: Store,
  id: string,
  role: keyof ExchangeParties,
  userId: string,
): Promise<StoredExchangeRequest> {
  const request = await findExchangeRequest(transaction, { id });
  if (request?.[role] !== userId) throw new ApiError(expertErrors.exchange_request_not_found);
  await lockParties(transaction, request);
  return request;
}

/** Repeating an answer changes nothing. */
export function answerExchangeRequest(
  context: ServiceContext,
  userId: string,
  requestId: string,
  state: 'accepted' | 'declined',
): Promise<ExchangeRequest> {
  return runTransaction(context, async (transaction) => {
    const request = await lockRequest(transaction, requestId, 'expertId', userId);
    const requester = await getProfile(transaction, request.requesterId);
    if (request.state === state) return createRequestView(request, requester);
    if (request.state !== 'pending') throw new ApiError(expertErrors.exchange_request_answered);
    if (state === 'accepted') {
      const expert = await getLinkableProfile(transaction, userId);
      await addProfileToBook(transaction, expert.userId, requester);
      await addProfileToBook(transaction, requester.userId, expert);
      await notifyParty(transaction, requester.userId, renderExchangeAcceptedMail, expert);
    }
    const answeredRequest = { ...request, state, answeredAt: context.getNow() };
    await updateExchangeAnswer(transaction, answeredRequest);
    await recordAuditEvent(transaction, { action: `exchange.${state}`, actorId: userId, subjectId: requester.userId });
    return createRequestView(answeredRequest, requester);
  });
}

export function withdrawExchangeRequest(store: Store, userId: string, requestId: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const request = await lockRequest(transaction, requestId, 'requesterId', userId);
    if (request.state !== 'pending') throw new ApiError(expertErrors.exchange_request_answered);
    await deleteExchangeRequest(transaction, request);
  });
}
