import type { FieldKey } from '@deckle/shared';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { CardSide, UnassignedText } from '../types';
import { FIELD_LABELS } from './contacts/labels';
import type { AssignedText, Suspect } from './drafts';
import { getExtent, isNextLine } from './text/geometry';
import { countMatches } from './text/scripts';
import {
  getPrintedCharacters,
  getSpans,
  measureIllegibility,
  splitByLine,
  splitSegment,
  subtractSegments,
  type Segment,
} from './text/segments';
import { getCoverage, tagText } from './vocabulary/terms';

/** Text with this share of probably misread characters is noise. */
const MIN_NOISE_SHARE = 0.4;

function isLabelAbove(piece: Segment, texts: AssignedText[]): boolean {
  return (
    getCoverage(tagText(piece.text), ...FIELD_LABELS) === 1 &&
    texts.some(({ segment }) => isNextLine(getExtent(piece), getExtent(segment)))
  );
}

/** Returns the text of `rows` outside `texts` and their labels, one piece per column. */
export function listLeftovers(rows: Segment[], texts: AssignedText[]): Segment[] {
  const usedSegments = texts.map(({ segment, labeledSegment }) => labeledSegment ?? segment);
  return subtractSegments(rows, usedSegments)
    .flatMap((piece) => splitSegment(piece, /\t/g))
    .filter((piece) => !isLabelAbove(piece, texts));
}

/** Gives each field the pieces of its first suspect that is still unassigned, and each piece at most one field. */
function matchSuspects(pieces: Segment[], suspects: Suspect[]): Map<Segment, FieldKey> {
  const fieldKeys = new Map<Segment, FieldKey>();
  for (const { fieldKey, segment } of suspects) {
    if (!segment || [...fieldKeys.values()].includes(fieldKey)) continue;
    const characters = new Set(getPrintedCharacters(segment));
    for (const piece of pieces) {
      const isSuspected = piece.characters.some((character) => characters.has(character));
      if (isSuspected && !fieldKeys.has(piece)) fieldKeys.set(piece, fieldKey);
    }
  }
  return fieldKeys;
}

/**
 * Returns one entry per OCR line of each leftover. A lone character, which is a monogram or an ornament, and illegible
 * text are listed only as suspects. The `text` of an illegible line is empty.
 */
export function listUnassignedText(leftovers: Segment[], suspects: Suspect[], side: CardSide): UnassignedText[] {
  const pieces = leftovers.flatMap(splitByLine);
  const suspectedFieldKeys = matchSuspects(pieces, suspects);
  return pieces.flatMap((piece) => {
    const isIllegible = measureIllegibility(piece) >= MIN_NOISE_SHARE;
    const text = isIllegible ? '' : piece.text.replaceAll(UNREADABLE_CHARACTER, '').replace(/\s+/g, ' ').trim();
    const suspectedFieldKey = suspectedFieldKeys.get(piece);
    const isNoise = countMatches(text, /[\p{L}\p{N}]/gu) < 2;
    if (isNoise && !suspectedFieldKey) return [];
    return getSpans(piece, side).map((span) => ({ text, span, ...(suspectedFieldKey && { suspectedFieldKey }) }));
  });
}
