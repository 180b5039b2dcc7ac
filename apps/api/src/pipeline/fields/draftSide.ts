import { FIELD_KEYS, isValidFieldValue } from '@deckle/shared';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { RecognizedSide } from '../types';
import { assignContacts } from './contacts/assignContacts';
import type { FieldDrafts, SideDraft, Suspect } from './drafts';
import { detectLocale } from './locale';
import { findMissedFields } from './missedFields';
import { repairDrafts } from './repair/repairDrafts';
import { assignTextFields, createSideContext } from './scoring/assignTextFields';
import { buildRows } from './text/rows';
import { listLeftovers } from './unassignedText';

/** Turns each invalid or unreadable value into a suspect, so that a person reads it. */
function validateDrafts(candidateDrafts: FieldDrafts): { drafts: FieldDrafts; suspects: Suspect[] } {
  const drafts: FieldDrafts = {};
  const suspects: Suspect[] = [];
  for (const fieldKey of FIELD_KEYS) {
    const draft = candidateDrafts[fieldKey];
    if (!draft) continue;
    if (draft.value !== '' && isValidFieldValue(fieldKey, draft.value) && !draft.value.includes(UNREADABLE_CHARACTER)) {
      drafts[fieldKey] = draft;
    } else {
      suspects.push({ fieldKey, segment: draft.segment });
    }
  }
  return { drafts, suspects };
}

/** Assigns the printed text of one side. */
export function draftSide({ lines }: RecognizedSide): SideDraft {
  const rows = buildRows(lines);
  const locale = detectLocale(rows.map(({ text }) => text).join('\n'));
  const contacts = assignContacts(rows, locale);
  const context = createSideContext(rows, contacts.texts, locale);
  const search = assignTextFields(contacts.remainingRows, context);
  const { drafts, suspects } = validateDrafts(repairDrafts({ ...contacts.texts, ...search.texts }, locale));
  const leftovers = listLeftovers(rows, Object.values(drafts));
  return {
    locale,
    rows,
    drafts,
    leftovers,
    suspects: [...suspects, ...search.suspects, ...findMissedFields(leftovers, drafts, context)],
  };
}
