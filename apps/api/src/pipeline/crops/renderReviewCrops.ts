import type { FieldKey } from '@deckle/shared';
import type { DigitizedCard } from '../types';
import { planReview } from './planReview';
import { renderCrop } from './renderCrop';
import type { Fragment } from './types';

export interface ReviewCrop extends Fragment {
  fieldKey: FieldKey;
  /** Unique among the crops of one card, such as `03-email-partition2.png`. */
  fileName: string;
  png: Buffer;
}

/** Returns the crops that operators get for `card` when all three partitions are staffed. */
export function renderReviewCrops(card: DigitizedCard): Promise<ReviewCrop[]> {
  const fragments = planReview(card).flatMap(({ fieldKey, fragments }) =>
    fragments.map((fragment) => ({ ...fragment, fieldKey })),
  );
  return Promise.all(
    fragments.map(async (fragment, index) => ({
      ...fragment,
      fileName: `${String(index + 1).padStart(2, '0')}-${fragment.fieldKey}-partition${fragment.partition}.png`,
      png: await renderCrop(card.sides, fragment.spans),
    })),
  );
}
