import { DecryptionError } from '../../adapters/cipher';
import type { MediaStore } from '../../adapters/mediaStore';
import { listTables, type RawRow } from '../../db/introspection';
import type { Store } from '../../db/store';
import { forEachConcurrently } from '../../lib/asyncIterables';
import { findCard, selectCards } from '../../models/cards';
import { findEncryptedColumns, type DiscoveredColumn } from '../../models/encryptedValues';
import { findUnknownPaths, readMediaPages, type MediaEntry } from '../../models/mediaInventory';
import { findMediaObject } from '../../models/mediaObjects';
import { readRowPages } from '../../models/rawRows';
import { listImagePaths } from '../../models/storedCard';
import { MissingMediaError, readMediaObject } from '../media';

type StorageContext = Store & { mediaStore: MediaStore };

export interface StorageProblem {
  type: 'undecryptable_value' | 'wrong_blind_index' | 'missing_media_row' | 'missing_object' | 'undecryptable_object';
  /** `table.column:id` for a value, or the path of a media object. */
  location: string;
}

type ProblemListener = (problem: StorageProblem) => void;

function checkValue(store: Store, column: DiscoveredColumn, row: RawRow): StorageProblem[] {
  const ciphertext = row[column.valueColumn];
  if (!Buffer.isBuffer(ciphertext)) return [];
  const location = `${column.table}.${column.valueColumn}:${row.id}`;
  try {
    const value = column.decrypt(store, String(row.id), ciphertext);
    if (!column.indexColumn) return [];
    const index = row[column.indexColumn];
    const isCorrect =
      Buffer.isBuffer(index) && column.computeLookupIndexes(store, value).some((expected) => expected.equals(index));
    return isCorrect ? [] : [{ type: 'wrong_blind_index', location }];
  } catch (error) {
    if (error instanceof DecryptionError) return [{ type: 'undecryptable_value', location }];
    throw error;
  }
}

/** A card's image paths are inside its ciphertext, where no foreign key protects them. */
async function checkCardImages(store: Store, cardIds: string[], onProblem: ProblemListener): Promise<void> {
  if (cardIds.length === 0) return;
  const cards = await selectCards(store, (query) => query.where('id', 'in', cardIds));
  const cardIdsByPath = new Map(cards.flatMap(({ id, images }) => listImagePaths(images).map((path) => [path, id])));
  for (const path of await findUnknownPaths(store, [...cardIdsByPath.keys()])) {
    // The card may have been changed or purged since it was read.
    const card = await findCard(store, cardIdsByPath.get(path) ?? '');
    if (card && listImagePaths(card.images).includes(path)) onProblem({ type: 'missing_media_row', location: path });
  }
}

async function checkObject(context: StorageContext, entry: MediaEntry, onProblem: ProblemListener): Promise<void> {
  const media = await findMediaObject(context, entry.path).catch((error): undefined => {
    // checkValue has reported a descriptor that does not decrypt.
    if (!(error instanceof DecryptionError)) throw error;
  });
  try {
    if (media) await readMediaObject(context, media);
  } catch (error) {
    if (error instanceof DecryptionError) return onProblem({ type: 'undecryptable_object', location: entry.path });
    if (!(error instanceof MissingMediaError)) throw error;
    // The object may have been discarded since its row was read.
    if (entry.isRetained && (await findMediaObject(context, entry.path))) {
      onProblem({ type: 'missing_object', location: entry.path });
    }
  }
}

/** Decrypts every value and media object, and changes nothing. It is safe to run while the service does. */
export async function verifyStorage(
  context: StorageContext,
  onProblem: ProblemListener,
): Promise<{ rowCount: number; objectCount: number }> {
  const counts = { rowCount: 0, objectCount: 0 };
  for (const table of await listTables(context.db)) {
    const columns = findEncryptedColumns(table);
    if (columns.length === 0) continue;
    for await (const rows of readRowPages(context, table)) {
      const intactIds = rows.flatMap((row) => {
        const problems = columns.flatMap((column) => checkValue(context, column, row));
        problems.forEach((problem) => onProblem(problem));
        return problems.length === 0 ? String(row.id) : [];
      });
      if (table.name === 'cards') await checkCardImages(context, intactIds, onProblem);
      counts.rowCount += rows.length;
    }
  }
  for await (const entries of readMediaPages(context)) {
    await forEachConcurrently(entries, (entry) => checkObject(context, entry, onProblem));
    counts.objectCount += entries.length;
  }
  return counts;
}
