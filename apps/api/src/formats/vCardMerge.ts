/** Properties that a card's fields replace as a whole. */
const REPLACED_PROPERTY =
  /^(?:[\w-]+\.)?(?:BEGIN|END|VERSION|PRODID|REV|UID|N|FN|SORT-STRING|ORG|TITLE|X-PHONETIC-[\w-]+|X-ABSHOWAS)[;:]/i;
/** The instances of repeatable properties that `createVCard` writes. */
const REPLACED_INSTANCE = /^(?:[\w-]+\.)?(?:TEL|EMAIL|ADR|URL);[^:]*(?:WORK|CELL)/i;

/** Returns `newVCard` plus what was added to `storedVCard` elsewhere, such as a photo, a note or a home number. */
export function mergeVCards(storedVCard: string, newVCard: string): string {
  const retainedLines = storedVCard
    .split(/\r?\n(?![ \t])/)
    .filter((line) => line.trim() && !REPLACED_PROPERTY.test(line) && !REPLACED_INSTANCE.test(line))
    .map((line) => `${line.replace(/\r?\n/g, '\r\n')}\r\n`);
  return newVCard.replace(/END:VCARD\r\n$/, (endLine) => retainedLines.join('') + endLine);
}
