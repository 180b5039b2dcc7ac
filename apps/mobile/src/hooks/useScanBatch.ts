import { useEffect, useState } from 'react';
import { createId } from '../lib/ids';
import { deleteTemporaryPhotos } from '../lib/imageStore';
import type { CardPhotos } from '../lib/photos';
import { useDataLayer } from '../store/DataProvider';
import { queueChanges } from '../store/outbox';
import { queueScans, type ScanOptions } from '../store/scanQueue';
import type { Change } from '../store/types';

interface BatchCard {
  cardId: string;
  memoId: string;
}

interface ScanBatch {
  cardCount: number;
  memoText: string;
  addCards: (cards: CardPhotos[]) => Promise<void>;
  /** Sets the memo of the batch, also on the cards that were scanned before. An empty text removes it. */
  changeMemo: (text: string) => Promise<void>;
}

function listMemoChanges(batchCards: BatchCard[], previousText: string, text: string): Change[] {
  if (text === previousText) return [];
  if (!text) return batchCards.map((card) => ({ type: 'deleteMemo', ...card }));
  return batchCards.map((card) => ({ type: previousText ? 'updateMemo' : 'createMemo', ...card, text }));
}

/** The cards of one visit to the Scan screen, which share one memo. */
export function useScanBatch(options: ScanOptions): ScanBatch {
  const { store } = useDataLayer();
  const [batchCards, setBatchCards] = useState<BatchCard[]>([]);
  const [memoText, setMemoText] = useState('');
  // The queue has its own copies of the earlier batches' photos.
  useEffect(() => deleteTemporaryPhotos(), []);

  return {
    cardCount: batchCards.length,
    memoText,
    async addCards(cards) {
      const newCards = (await queueScans(store, cards, options)).map((cardId) => ({ cardId, memoId: createId() }));
      setBatchCards((previousCards) => [...previousCards, ...newCards]);
      await queueChanges(store, listMemoChanges(newCards, '', memoText));
    },
    async changeMemo(text) {
      setMemoText(text);
      // The ID of a deleted memo is not used again.
      if (!text) setBatchCards(batchCards.map(({ cardId }) => ({ cardId, memoId: createId() })));
      await queueChanges(store, listMemoChanges(batchCards, memoText, text));
    },
  };
}
