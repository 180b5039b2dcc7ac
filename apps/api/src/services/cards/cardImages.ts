import type { CardImages } from '@deckle/shared';
import { retainMedia } from '../../models/mediaObjects';
import { listImagePaths, type StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { discardMedia, stageMedia } from '../media';

export function stageCardImage(context: ServiceContext, cardId: string, jpeg: Buffer): Promise<string> {
  return stageMedia(context, jpeg, { kind: 'card_image', resourceId: cardId, contentType: 'image/jpeg' });
}

/** Returns `card` with the staged images of `changes`, which are retained. The images they replace are discarded. */
export async function replaceImages(
  transaction: ServiceContext,
  card: StoredCard,
  changes: Partial<CardImages>,
): Promise<StoredCard> {
  const images = { ...card.images, ...changes };
  const paths = listImagePaths(images);
  await retainMedia(transaction, paths);
  await discardMedia(transaction, { paths: listImagePaths(card.images).filter((path) => !paths.includes(path)) });
  return { ...card, images };
}
