import { FIELD_KEYS, type CardContent, type CardFields } from '@deckle/shared';
import type { ParsedContact } from '../../formats/contact';

/** Bounds the comparisons for a file in which many rows have the same fields. */
const MAX_COMPARED_CARDS = 20;

type Contact = Pick<ParsedContact, 'fields' | 'unassignedText' | 'note'>;

function createFieldsKey(fields: CardFields): string {
  return FIELD_KEYS.map((fieldKey) => fields[fieldKey]).join('\0');
}

/** White space is ignored because a long note is stored as several memos. */
function listExtraTexts({ unassignedText, note }: Contact): string[] {
  return [...unassignedText, note].map((text) => text.replace(/\s/g, ''));
}

/** Tells whether `card` had exactly `fields` before a linked member's profile overwrote it. */
function hadFields(card: CardContent, fields: CardFields): boolean {
  return FIELD_KEYS.every((key) => {
    if (fields[key] === card.fields[key]) return true;
    if (fields[key] === undefined) return card.fieldStates[key]?.source === 'linked';
    return card.history.some(({ fieldKey, value }) => fieldKey === key && value === fields[key]);
  });
}

/** Recognises a contact that would add nothing: a known card equals it in every field and holds all its other text. */
export class DuplicateIndex {
  private readonly extraTextsByFields = new Map<string, Set<string>>();
  private readonly linkedCardsByEmail = new Map<string | undefined, CardContent[]>();

  addContact(contact: Contact): void {
    const key = createFieldsKey(contact.fields);
    const extraTexts = this.extraTextsByFields.get(key) ?? new Set();
    this.extraTextsByFields.set(key, extraTexts.add(listExtraTexts(contact).join('')));
  }

  addCard(card: CardContent, note: string): void {
    this.addContact({ fields: card.fields, unassignedText: card.unassignedText, note });
    if (!Object.values(card.fieldStates).some(({ source }) => source === 'linked')) return;
    const email = card.fields.email?.toLowerCase();
    const linkedCards = this.linkedCardsByEmail.get(email) ?? [];
    this.linkedCardsByEmail.set(email, [...linkedCards, card].slice(0, MAX_COMPARED_CARDS));
  }

  hasContact(contact: Contact): boolean {
    const linkedCards = this.linkedCardsByEmail.get(contact.fields.email?.toLowerCase()) ?? [];
    return [contact, ...linkedCards.filter((card) => hadFields(card, contact.fields))].some(({ fields }) =>
      this.hasExtraTexts(fields, contact),
    );
  }

  private hasExtraTexts(fields: CardFields, contact: Contact): boolean {
    const knownTexts = this.extraTextsByFields.get(createFieldsKey(fields));
    if (!knownTexts) return false;
    const texts = listExtraTexts(contact);
    if (knownTexts.has(texts.join(''))) return true;
    return (
      knownTexts.size <= MAX_COMPARED_CARDS &&
      [...knownTexts].some((knownText) => texts.every((text) => knownText.includes(text)))
    );
  }
}
