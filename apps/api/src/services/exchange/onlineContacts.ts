import { createVCard, exchangeErrors, type CardDavAccount, type CardDavCredentials } from '@deckle/shared';
import { discoverAddressBook, putContact, type CardDavConnection } from '../../adapters/cardDav';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction } from '../../db/store';
import { mergeVCards } from '../../formats/vCardMerge';
import { ApiError } from '../../lib/apiError';
import { HOUR_MS, MINUTE_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteCardDavConnection, findCardDavConnection, upsertCardDavConnection } from '../../models/cardDavAccounts';
import type { ServiceContext } from '../context';
import { getShareableCard } from './cardSharing';

/** Keeps the server from being used to guess another service's passwords. */
const CONNECTIONS_PER_USER: RateLimit = { name: 'carddav_connect', maxCount: 20, windowMs: HOUR_MS };
const SAVES_PER_USER: RateLimit = { name: 'carddav_save', maxCount: 30, windowMs: MINUTE_MS };

function createAccountView({ serverUrl, username, addressBook }: CardDavConnection): CardDavAccount {
  return { serverUrl, username, addressBookName: addressBook.name };
}

export async function findCardDavAccount(context: ServiceContext, userId: string): Promise<CardDavAccount | null> {
  const connection = await findCardDavConnection(context, userId);
  return connection ? createAccountView(connection) : null;
}

export async function connectCardDavAccount(
  context: ServiceContext,
  userId: string,
  credentials: CardDavCredentials,
): Promise<CardDavAccount> {
  await context.rateLimiter.consume(CONNECTIONS_PER_USER, userId);
  const connection = { ...credentials, addressBook: await discoverAddressBook(context.outboundPolicy, credentials) };
  await runTransaction(context, async (transaction) => {
    await upsertCardDavConnection(transaction, userId, connection);
    await recordAuditEvent(transaction, { action: 'carddav.connected', actorId: userId });
  });
  return createAccountView(connection);
}

export function disconnectCardDavAccount(context: ServiceContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await deleteCardDavConnection(transaction, userId);
    await recordAuditEvent(transaction, { action: 'carddav.disconnected', actorId: userId });
  });
}

/** The contact's UID and resource name are the card's ID, so saving again updates the same contact. */
export async function saveOnlineContact(context: ServiceContext, userId: string, cardId: string): Promise<void> {
  const { fields, bookId } = await getShareableCard(context, userId, cardId);
  const connection = await findCardDavConnection(context, userId);
  if (!connection) throw new ApiError(exchangeErrors.carddav_not_connected);
  await context.rateLimiter.consume(SAVES_PER_USER, userId);
  const vCard = createVCard({ uid: cardId, fields });
  await putContact(context.outboundPolicy, connection, cardId, (storedVCard) => mergeVCards(storedVCard, vCard));
  await recordAuditEvent(context, { action: 'card.saved_online', actorId: userId, subjectId: cardId, bookId });
}
