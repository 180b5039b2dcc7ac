import { getExtent, isNextLine, type Extent } from '../text/geometry';
import { hasCjk } from '../text/scripts';
import { hasContent, joinSegments, sliceSegment, trimSegment, type Segment } from '../text/segments';
import { tagText, type TaggedText } from '../vocabulary/terms';
import { findBoundaries, type Boundary } from './boundaries';

/** The text between two boundaries of one row. */
export interface Phrase extends TaggedText {
  segment: Segment;
  extent: Extent;
  row: Segment;
  opening: Boundary;
  closing: Boundary;
}

/** Text that could be the value of one field: a phrase, or phrases on consecutive lines. */
export interface Candidate extends TaggedText {
  segment: Segment;
  extent: Extent;
  phrases: Phrase[];
  isCjk: boolean;
}

const MAX_LINE_COUNT = 5;
/** Limits that keep a photo of a page of prose from taking quadratic time. No card comes near them. */
const MAX_BOUNDARY_COUNT = 24;
const MAX_STACK_COUNT = 250;
/** A phrase may cut through cohesive text at one end, but not at both. */
const MAX_TOTAL_COHESION = 1;

function listPhrases(row: Segment): Phrase[] {
  const allBoundaries = findBoundaries(row.text);
  const boundaries =
    allBoundaries.length > MAX_BOUNDARY_COUNT
      ? allBoundaries.filter(({ cohesion }) => cohesion === 0).slice(0, MAX_BOUNDARY_COUNT)
      : allBoundaries;
  return boundaries.flatMap((opening, index) =>
    boundaries.slice(index + 1).flatMap((closing) => {
      if (opening.cohesion + closing.cohesion > MAX_TOTAL_COHESION) return [];
      const segment = trimSegment(sliceSegment(row, opening.end, closing.start));
      if (!hasContent(segment)) return [];
      return [{ ...tagText(segment.text), segment, extent: getExtent(segment), row, opening, closing }];
    }),
  );
}

/** Returns the phrases that could continue `phrase` on the nearest line below it. */
function findContinuations(phrase: Phrase, phrases: Phrase[]): Phrase[] {
  if (phrase.closing.cohesion > 0) return [];
  const phrasesBelow = phrases.filter(
    ({ row, opening, extent }) => row !== phrase.row && opening.cohesion === 0 && isNextLine(phrase.extent, extent),
  );
  const nearestEdge = Math.min(...phrasesBelow.map(({ extent }) => extent.before));
  const nearestRows = phrasesBelow
    .filter(({ extent }) => extent.before < nearestEdge + extent.textSize / 2)
    .map(({ row }) => row);
  return phrasesBelow.filter(({ row }) => nearestRows.includes(row));
}

function createCandidate(phrases: Phrase[]): Candidate {
  const segment = joinSegments(
    phrases.map((phrase) => phrase.segment),
    '\n',
  );
  return { ...tagText(segment.text), segment, extent: getExtent(segment), phrases, isCjk: hasCjk(segment.text) };
}

export function listCandidates(rows: Segment[]): Candidate[] {
  const phrases = rows.flatMap(listPhrases);
  const continuations = new Map<Phrase | undefined, Phrase[]>(
    phrases.map((phrase) => [phrase, findContinuations(phrase, phrases)]),
  );
  const candidates: Candidate[] = [];
  let stacks = phrases.map((phrase) => [phrase]);
  for (let lineCount = 1; lineCount <= MAX_LINE_COUNT; lineCount++) {
    candidates.push(...stacks.map(createCandidate));
    stacks = stacks
      .flatMap((stack) => (continuations.get(stack.at(-1)) ?? []).map((phrase) => [...stack, phrase]))
      .slice(0, MAX_STACK_COUNT);
  }
  return candidates;
}

export function hasOverlap(first: Candidate, second: Candidate): boolean {
  return first.phrases.some(({ row, opening, closing }) =>
    second.phrases.some(
      (other) => other.row === row && other.opening.end < closing.start && opening.end < other.closing.start,
    ),
  );
}
