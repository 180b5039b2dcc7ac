import { createSide } from '../fields/cardLayout';

export const SARAH = {
  fullName: 'Sarah Miller',
  company: 'Kite Labs',
  department: 'Research',
  title: 'Director',
  phone: '03-5550-0134',
  email: 'sarah.miller@kitelabs.com',
};

/**
 * Returns an OCR result with one line per field. A value is a string, or `{ text, value, ...layout }` where the printed
 * text differs. `unassigned` holds `[text, suspectedFieldKey]`. By default every field is in doubt.
 */
export function createDigitizedCard(
  values,
  { reviewFields = Object.keys(values), unassigned = [], language = 'en' } = {},
) {
  const side = createSide([...Object.values(values), ...unassigned.map(([text]) => text)]);
  const spans = side.lines.map(({ characters }, lineIndex) => ({
    side: 'front',
    lineIndex,
    startIndex: 0,
    endIndex: characters.length,
  }));
  const fields = Object.entries(values).map(([fieldKey, entry], index) => [
    fieldKey,
    { value: entry.value ?? entry.text ?? entry, confidence: 0.5, spans: [spans[index]] },
  ]);
  const image = {
    data: new Uint8Array(3 * side.width * side.height).fill(255),
    width: side.width,
    height: side.height,
  };
  return {
    fields: Object.fromEntries(fields),
    reviewFields,
    unassigned: unassigned.map(([text, suspectedFieldKey], index) => ({
      text,
      suspectedFieldKey,
      span: spans[fields.length + index],
    })),
    language,
    sides: [{ ...side, image, corners: null }],
  };
}
