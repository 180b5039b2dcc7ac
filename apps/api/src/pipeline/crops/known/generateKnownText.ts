import type { CardLanguage, FieldKey } from '@deckle/shared';
import { randomInt } from 'node:crypto';
import { isPhoneField } from '../../fields/fieldValues';
import templates from './templates.json' with { type: 'json' };

/**
 * Alternatives by symbol. `{symbol}` expands recursively and `#` is a digit. A field's symbol is its key, followed by
 * the partition where that partition's fragment differs. A language falls back to the symbols of `en`.
 */
const TEMPLATES: Partial<Record<CardLanguage, Record<string, string[]>>> = templates;

/** Returns fictional text of the kind that a task for `fieldKey` in `partition` shows. */
export function generateKnownText(fieldKey: FieldKey, language: CardLanguage, partition: number): string {
  const grammar = { ...TEMPLATES.en, ...TEMPLATES[language] };
  function expandSymbol(symbol: string): string {
    const alternatives = grammar[symbol] ?? [];
    return (alternatives[randomInt(alternatives.length)] ?? '')
      .replace(/#/g, () => String(randomInt(10)))
      .replace(/\{(\w+)\}/g, (_placeholder, name: string) => expandSymbol(name));
  }
  const symbol = isPhoneField(fieldKey) ? 'number' : fieldKey;
  const text = expandSymbol(symbol + partition in grammar ? symbol + partition : symbol);
  return fieldKey === 'email' || fieldKey === 'website' ? text.toLowerCase() : text;
}
