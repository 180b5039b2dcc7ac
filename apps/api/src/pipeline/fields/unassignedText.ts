import type { FieldKey } from '@deckle/shared';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { CardSide, UnassignedText } from '../types';
import type { Suspect } from './drafts';
import { getPrintedCharacters, getSpans, splitByLine, type Segment } from './text/segments';

/** Gives each field the pieces of its first suspect that is still unassigned, and each piece at most one field. */
function matchSuspects(pieces: Segment[], suspects: Suspect[]): Map<Segment, FieldKey> {
  const fieldKeys = new Map<Segment, FieldKey>();
  for (const { fieldKey, segment } of suspects) {
    if ([...fieldKeys.values()].includes(fieldKey)) continue;
    const characters = new Set(getPrintedCharacters(segment));
    for (const piece of pieces) {
      const isSuspected = piece.characters.some((character) => characters.has(character));
      if (isSuspected && !fieldKeys.has(piece)) fieldKeys.set(piece, fieldKey);
    }
  }
  return fieldKeys;
}

/** Returns one entry per OCR line of each leftover. Unreadable text is listed only as a suspect, with empty `text`. */
export function listUnassignedText(leftovers: Segment[], suspects: Suspect[], side: CardSide): UnassignedText[] {
  const pieces = leftovers.flatMap(splitByLine);
  const suspectedFieldKeys = matchSuspects(pieces, suspects);
  return pieces.flatMap((piece) => {
    const text = piece.text.replaceAll(UNREADABLE_CHARACTER, '').replace(/\s+/g, ' ').trim();
    const suspectedFieldKey = suspectedFieldKeys.get(piece);
    if (!suspectedFieldKey && !/[\p{L}\p{N}]/u.test(text)) return [];
    return getSpans(piece, side).map((span) => ({ text, span, ...(suspectedFieldKey && { suspectedFieldKey }) }));
  });
}
