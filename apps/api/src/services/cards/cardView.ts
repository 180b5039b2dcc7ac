import type { Card, CardSnapshot } from '@deckle/shared';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { signMediaUrl } from '../mediaUrls';

export function createCardSnapshot(userId: string, card: StoredCard): CardSnapshot {
  return {
    id: card.id,
    ownerId: card.ownerId,
    bookId: card.bookId === userId ? null : card.bookId,
    status: card.status,
    failureReason: card.failureReason,
    fields: card.fields,
    fieldStates: card.fieldStates,
    unassignedText: card.unassignedText,
    history: card.history,
    ...card.images,
    linkedUserId: card.linkedUserId,
    duplicateOfId: card.duplicateOfId,
    revision: card.revision,
    createdAt: card.createdAt.toISOString(),
    updatedAt: card.updatedAt.toISOString(),
    deletedAt: card.deletedAt?.toISOString() ?? null,
  };
}

/** Returns the API form of a card, with URLs signed for `userId`. */
export function createCardView(context: ServiceContext, userId: string, card: StoredCard): Card {
  const signUrl = (path: string | null): string | null =>
    path && !card.deletedAt ? signMediaUrl(context, userId, path) : null;
  return {
    ...createCardSnapshot(userId, card),
    frontImageUrl: signUrl(card.images.frontImagePath),
    backImageUrl: signUrl(card.images.backImagePath),
    thumbnailUrl: signUrl(card.images.thumbnailPath),
  };
}
