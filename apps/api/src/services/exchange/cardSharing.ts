import {
  bookErrors,
  commonErrors,
  createVCard,
  createVCardFileName,
  exchangeErrors,
  hasNameOrCompany,
  VCARD_CONTENT_TYPE,
  type Language,
  type ShareLink,
  type VCardContact,
} from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time';
import { generateToken } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import { findCard } from '../../models/cards';
import {
  deleteShareLink,
  findShareLink,
  insertShareLink,
  selectShareLinks,
  type StoredShareLink,
} from '../../models/shareLinks';
import type { StoredCard } from '../../models/storedCard';
import { renderShareMail } from '../../views/mail/shareMail';
import { isAllowed } from '../accessPolicy';
import { getUserView } from '../accounts/userView';
import { getAccessibleCard } from '../cards/cardAccess';
import type { ServiceContext } from '../context';
import { enqueueMail } from '../mail';

export const SHARE_MAILS_PER_USER: RateLimit = { name: 'share_mail', maxCount: 20, windowMs: HOUR_MS };
const SHARE_MAILS_PER_RECIPIENT: RateLimit = { name: 'share_recipient', maxCount: 50, windowMs: DAY_MS };
const SHARE_LINKS_PER_USER: RateLimit = { name: 'share_link', maxCount: 60, windowMs: HOUR_MS };

export async function getShareableCard(store: Store, userId: string, cardId: string): Promise<StoredCard> {
  const card = await getAccessibleCard(store, userId, cardId);
  if (!hasNameOrCompany(card.fields)) throw new ApiError(exchangeErrors.card_incomplete);
  return card;
}

/** The sender's address must be verified, because the mail names it. */
export async function shareCardByEmail(
  context: ServiceContext,
  userId: string,
  { cardId, email, language }: { cardId: string; email: string; language: Language },
): Promise<void> {
  const { fields, bookId } = await getShareableCard(context, userId, cardId);
  const sender = await getUserView(context, userId);
  if (!sender.isEmailVerified) throw new ApiError(bookErrors.email_not_verified);
  await context.rateLimiter.consume(SHARE_MAILS_PER_USER, userId);
  await context.rateLimiter.consume(SHARE_MAILS_PER_RECIPIENT, email.toLowerCase());
  const attachment = {
    filename: createVCardFileName(fields),
    contentType: VCARD_CONTENT_TYPE,
    content: createVCard({ uid: cardId, fields }),
  };
  await runTransaction(context, async (transaction) => {
    await enqueueMail(transaction, {
      ...renderShareMail(language, sender, fields),
      to: email,
      attachments: [attachment],
    });
    await recordAuditEvent(transaction, { action: 'card.mailed', actorId: userId, subjectId: cardId, bookId });
  });
}

export function getShareLinkUrl({ publicUrl }: ServiceContext, token: string): string {
  return `${publicUrl}/s/${token}`;
}

function createLinkView(context: ServiceContext, { id, token, createdAt, expiresAt }: StoredShareLink): ShareLink {
  return {
    id,
    url: getShareLinkUrl(context, token),
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function createShareLink(
  context: ServiceContext,
  userId: string,
  cardId: string,
  lifetimeDays: number,
): Promise<ShareLink> {
  await context.rateLimiter.consume(SHARE_LINKS_PER_USER, userId);
  const createdAt = context.getNow();
  const expiresAt = addMilliseconds(createdAt, lifetimeDays * DAY_MS);
  const link = { id: randomUUID(), cardId, userId, token: generateToken(), createdAt, expiresAt };
  await runTransaction(context, async (transaction) => {
    const { bookId } = await getShareableCard(transaction, userId, cardId);
    await insertShareLink(transaction, link);
    await recordAuditEvent(transaction, { action: 'share_link.created', actorId: userId, subjectId: cardId, bookId });
  });
  return createLinkView(context, link);
}

export async function listShareLinks(context: ServiceContext, userId: string, cardId: string): Promise<ShareLink[]> {
  await getAccessibleCard(context, userId, cardId);
  return (await selectShareLinks(context, userId, cardId)).map((link) => createLinkView(context, link));
}

export function revokeShareLink(context: ServiceContext, userId: string, linkId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (!(await deleteShareLink(transaction, userId, linkId))) throw new ApiError(commonErrors.not_found);
    await recordAuditEvent(transaction, { action: 'share_link.revoked', actorId: userId, subjectId: linkId });
  });
}

/** A link shows a card's current fields, and only while its creator can read the card. */
export async function findSharedContact(store: Store, token: string): Promise<VCardContact | undefined> {
  const link = await findShareLink(store, token);
  const card = link && (await findCard(store, link.cardId));
  if (!card || !(await isAllowed(store, link.userId, { type: 'card', action: 'use', card }))) return undefined;
  return { uid: card.id, fields: card.fields };
}
