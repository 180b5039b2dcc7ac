import { createCardContent, profileErrors, type OnlineCard } from '@deckle/shared';
import { isDeepStrictEqual } from 'node:util';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { listSimilarCards } from '../../models/cards';
import { findProfileBySlug, type StoredProfile } from '../../models/profileCards';
import { buildCard, type StoredCard } from '../../models/storedCard';
import { lockUser } from '../../models/users';
import type { CardPage } from '../../views/onlineCard/cardPage';
import type { Caller } from '../accounts/caller';
import { insertCard } from '../cards/cardWrites';
import { findDuplicateId } from '../cards/duplicates';
import type { ServiceContext } from '../context';
import { readMedia } from '../media';
import { countFailedLookup } from './failedLookups';
import { getOnlineCardUrl } from './profileCards';

interface PublicCard {
  profile: StoredProfile;
  page: CardPage & OnlineCard;
}

/** A private, replaced, deleted or unknown slug gives `undefined`. */
export async function findPublicCard(context: ServiceContext, slug: string): Promise<PublicCard | undefined> {
  const profile = await findProfileBySlug(context, slug);
  if (!profile?.isPublic) return undefined;
  const pageUrl = getOnlineCardUrl(context, slug);
  const page = {
    fields: profile.fields,
    photo: profile.photo && { kind: profile.photo.kind, url: `${pageUrl}/photo.jpg` },
    pageUrl,
    vCardUrl: `${pageUrl}/contact.vcf`,
    saveUrl: `${context.publicUrl}/app/c/${slug}`,
  };
  return { profile, page };
}

export async function findPublicPhoto(context: ServiceContext, slug: string): Promise<Buffer | undefined> {
  const photo = (await findPublicCard(context, slug))?.profile.photo;
  return photo ? readMedia(context, photo.path) : undefined;
}

async function getPublicCard(context: ServiceContext, caller: Caller, slug: string): Promise<PublicCard> {
  const publicCard = await findPublicCard(context, slug);
  if (publicCard) return publicCard;
  await countFailedLookup(context, caller.clientAddress);
  throw new ApiError(profileErrors.online_card_unavailable);
}

export async function getOnlineCard(context: ServiceContext, caller: Caller, slug: string): Promise<OnlineCard> {
  const { fields, photo } = (await getPublicCard(context, caller, slug)).page;
  return { fields, photo };
}

/** Adds `profile` to the personal book of `userId`, unless the book has it already. The usual rules decide the link. */
export async function addProfileToBook(
  transaction: ServiceContext,
  userId: string,
  profile: StoredProfile,
): Promise<StoredCard> {
  const content = createCardContent(profile.fields, 'imported');
  const card = buildCard(transaction.getNow(), { ...content, bookId: userId, ownerId: userId });
  const savedCard = (await listSimilarCards(transaction, card)).find(
    ({ linkedUserId, fields }) => linkedUserId === profile.userId || isDeepStrictEqual(fields, profile.fields),
  );
  return savedCard ?? insertCard(transaction, { ...card, duplicateOfId: await findDuplicateId(transaction, card) });
}

export async function saveOnlineCard(
  context: ServiceContext,
  caller: Caller,
  userId: string,
  slug: string,
): Promise<StoredCard> {
  const { profile } = await getPublicCard(context, caller, slug);
  if (profile.userId === userId) throw new ApiError(profileErrors.own_card);
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    return addProfileToBook(transaction, userId, profile);
  });
}
