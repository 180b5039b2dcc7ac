import {
  MAX_EXPORT_FILE_ROWS,
  type CardImages,
  type HistoryEntry,
  type LocalizedText,
  type Memo,
} from '@deckle/shared';
import type { ArchiveEntry } from '../../formats/archiveWriter';
import type { ExportRecord } from '../../formats/exportColumns';
import { listSharedBooks } from '../../models/books';
import { listBookCards } from '../../models/cards';
import type { StoredExport } from '../../models/exportJobs';
import { findMediaObject } from '../../models/mediaObjects';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { readMediaObject } from '../media';
import { getMemosByCard } from '../memos';

const QUERY_BATCH_SIZE = 1000;
/** A part of an archive ends once its images reach this size, since the worker and the app hold a part in memory. */
const MAX_PART_IMAGE_BYTES = 48 * 2 ** 20;
const PERSONAL_BOOK_NAME: LocalizedText = { en: 'Personal', ja: '個人' };

export interface ExportedCard extends ExportRecord {
  memos: Pick<Memo, 'text' | 'authorName' | 'createdAt'>[];
  history: HistoryEntry[];
  /** Empty unless the format is `zip`. */
  images: ArchiveEntry[];
}

/** Reads the image at each path. One that was deleted since its path was read is left out. */
export async function readImageEntries(
  context: ServiceContext,
  pathsByName: Record<string, string | null | undefined>,
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for (const [name, path] of Object.entries(pathsByName)) {
    const media = path && (await findMediaObject(context, path));
    if (media) entries.push({ name: `images/${name}.jpg`, bytes: await readMediaObject(context, media) });
  }
  return entries;
}

function getImagePathsByName(cardId: string, images: CardImages): Record<string, string | null> {
  return {
    [`${cardId}/front`]: images.frontRectifiedPath,
    [`${cardId}/back`]: images.backRectifiedPath,
    [`${cardId}/front-photo`]: images.frontImagePath,
    [`${cardId}/back-photo`]: images.backImagePath,
    ...Object.fromEntries(images.mergedImagePaths.map((path, index) => [`${cardId}/merged-${index + 1}`, path])),
  };
}

async function* iterateBookCards(
  context: ServiceContext,
  { userId, format }: StoredExport,
  bookId: string,
  bookName: string,
): AsyncGenerator<ExportedCard> {
  let cards: StoredCard[] = [];
  do {
    cards = await listBookCards(context, { bookId, after: cards.at(-1), limit: QUERY_BATCH_SIZE });
    const memosByCard = await getMemosByCard(
      context,
      userId,
      cards.map(({ id }) => id),
    );
    for (const { id, fields, unassignedText, history, createdAt, images: imagePaths } of cards) {
      const memos = (memosByCard.get(id) ?? [])
        .map((memo) => ({ text: memo.text, authorName: memo.authorName, createdAt: memo.createdAt }))
        .reverse();
      const images = format === 'zip' ? await readImageEntries(context, getImagePathsByName(id, imagePaths)) : [];
      yield { id, bookName, createdAt, fields, unassignedText, memos, history, images };
    }
  } while (cards.length === QUERY_BATCH_SIZE);
}

/** Yields the cards of each file of an export, so that only one file's cards are in memory. There is at least one. */
export async function* iterateExportParts(
  context: ServiceContext,
  exportJob: StoredExport,
): AsyncGenerator<{ cards: ExportedCard[]; isLast: boolean }> {
  const sharedBooks = await listSharedBooks(context, exportJob.userId);
  const cards: ExportedCard[] = [];
  let imageBytes = 0;
  for (const bookId of exportJob.bookIds) {
    const bookName = sharedBooks.find(({ id }) => id === bookId)?.name ?? PERSONAL_BOOK_NAME[exportJob.language];
    for await (const card of iterateBookCards(context, exportJob, bookId, bookName)) {
      if (cards.length === MAX_EXPORT_FILE_ROWS || imageBytes >= MAX_PART_IMAGE_BYTES) {
        yield { cards: cards.splice(0), isLast: false };
        imageBytes = 0;
      }
      cards.push(card);
      for (const { bytes } of card.images) imageBytes += bytes.length;
    }
  }
  yield { cards, isLast: true };
}
