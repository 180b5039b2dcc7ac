import type { CardImages, FieldRegion } from '@deckle/shared';
import { findSpanBox } from '../../pipeline/crops/spans';
import type { RecognizedSide, TextSpan } from '../../pipeline/types';

/** Returns the part of a card's rectified image that shows `spans`. */
export function findFieldRegion(
  sides: RecognizedSide[],
  images: CardImages,
  spans: TextSpan[],
): FieldRegion | undefined {
  const side = sides.find((candidate) => candidate.side === spans[0]?.side);
  const imagePath = side && images[`${side.side}RectifiedPath`];
  const box = side && findSpanBox(side, spans);
  return imagePath && box ? { imagePath, imageWidth: side.width, imageHeight: side.height, ...box } : undefined;
}
