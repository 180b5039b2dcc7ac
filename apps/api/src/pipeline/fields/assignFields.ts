import { FIELD_KEYS, isValidFieldValue, normalizeFieldValue } from '@deckle/shared';
import type { FieldAssignment, RecognizedSide } from '../types';
import { assignContacts } from './contacts/assignContacts';
import { detectLocale } from './locale';
import { assignTextFields, createSideContext } from './scoring/assignTextFields';
import { buildRows } from './text/rows';
import { getPrintedCharacters, getSpans, subtractSegments } from './text/segments';

const REVIEW_THRESHOLD = 0.8;

/** Assigns the recognised text of a card to fields. A later side fills gaps and overwrites nothing. */
export function assignFields(sides: RecognizedSide[]): FieldAssignment {
  const assignment: FieldAssignment = { fields: {}, reviewFields: [], unassigned: [], language: 'en' };
  for (const { side, lines } of sides) {
    const rows = buildRows(lines);
    const locale = detectLocale(rows.map(({ text }) => text).join('\n'));
    const contacts = assignContacts(rows, locale);
    const texts = assignTextFields(contacts.remainingRows, createSideContext(rows, contacts.drafts, locale));
    const drafts = { ...contacts.drafts, ...texts.drafts };
    const usedSegments = [];
    if (assignment.language === 'en') assignment.language = locale.language;
    for (const fieldKey of FIELD_KEYS) {
      const draft = drafts[fieldKey];
      if (!draft || assignment.fields[fieldKey] || !isValidFieldValue(fieldKey, draft.value)) continue;
      const { segment } = draft;
      const confidence =
        draft.assignmentProbability *
        Math.min(...getPrintedCharacters(segment).map((character) => character.confidence));
      assignment.fields[fieldKey] = {
        value: normalizeFieldValue(fieldKey, draft.value),
        confidence,
        spans: getSpans(segment, side),
      };
      if (confidence < REVIEW_THRESHOLD) assignment.reviewFields.push(fieldKey);
      usedSegments.push(contacts.contacts.find((contact) => contact.segment === segment)?.labeledSegment ?? segment);
    }
    for (const row of rows) {
      for (const span of subtractSegments(row, usedSegments).flatMap((segment) => getSpans(segment, side))) {
        const characters = lines[span.lineIndex]?.characters.slice(span.startIndex, span.endIndex) ?? [];
        assignment.unassigned.push({ text: characters.map(({ text }) => text).join(''), span });
      }
    }
  }
  return assignment;
}
