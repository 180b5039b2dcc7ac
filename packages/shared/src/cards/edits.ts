import type { CardContent, FieldState, HistoryEntry } from './card';
import { applyFieldChanges, FIELD_KEYS, type CardFields, type FieldChanges, type FieldKey } from './fields';

export interface CardEdit {
  fields?: FieldChanges;
  /** Fields whose current value, or absence, the user accepts. */
  confirmedFields?: FieldKey[];
}

/** Returns the content of a card whose `fields` were typed, imported or received, and so need no review. */
export function createCardContent(fields: CardFields, source: FieldState['source']): CardContent {
  const states = Object.keys(fields).map((fieldKey) => [fieldKey, { source, verification: 'verified' }]);
  return { fields, fieldStates: Object.fromEntries(states), unassignedText: [], history: [] };
}

/** Applies a user's edit. A changed value becomes `user_edited`; a repeated or confirmed one keeps its source. */
export function applyCardEdit<Content extends CardContent>(content: Content, edit: CardEdit): Content {
  const fields = applyFieldChanges(content.fields, edit.fields ?? {});
  const fieldStates = { ...content.fieldStates };
  for (const fieldKey of FIELD_KEYS) {
    if (edit.fields?.[fieldKey] === undefined && !edit.confirmedFields?.includes(fieldKey)) continue;
    const state = fieldStates[fieldKey];
    const source = state && fields[fieldKey] === content.fields[fieldKey] ? state.source : 'user_edited';
    if (fields[fieldKey] === undefined) delete fieldStates[fieldKey];
    else fieldStates[fieldKey] = { source, verification: 'verified', ...(state?.region && { region: state.region }) };
  }
  return { ...content, fields, fieldStates };
}

/** Overwrites `content` with each value of `newer`, and records the values that this replaces in the history. */
export function overwriteFields<Content extends CardContent>(
  content: Content,
  newer: Pick<CardContent, 'fields' | 'fieldStates'>,
  replacement: Pick<HistoryEntry, 'reason' | 'replacedAt'>,
): Content {
  const fieldStates = { ...content.fieldStates };
  const replacedValues: HistoryEntry[] = [];
  for (const fieldKey of FIELD_KEYS.filter((key) => newer.fields[key] !== undefined)) {
    const value = content.fields[fieldKey];
    if (value !== undefined && value !== newer.fields[fieldKey])
      replacedValues.push({ fieldKey, value, ...replacement });
    fieldStates[fieldKey] = newer.fieldStates[fieldKey];
  }
  return {
    ...content,
    fields: { ...content.fields, ...newer.fields },
    fieldStates,
    history: [...replacedValues, ...content.history],
  };
}
