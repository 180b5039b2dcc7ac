import { joinPersonName, type CardFields, type FieldKey } from '@deckle/shared';
import { assembleContact, type ContactValue } from '../../formats/contact';
import { isVCardText, readVCardFields } from '../../formats/vCardReader';
import { isHostedPage } from './contacts/internetAddresses';
import { getLineType } from './contacts/phoneAssignment';
import { detectLocale } from './locale';

const MECARD_PREFIX = /^MECARD:/i;
const MECARD_PROPERTY = /([A-Z-]+):((?:\\.|[^;\\])*)/gis;
const MECARD_FIELD_KEYS: Record<string, FieldKey> = {
  N: 'fullName',
  SOUND: 'nameReading',
  ORG: 'company',
  TITLE: 'title',
  TEL: 'phone',
  EMAIL: 'email',
  ADR: 'address',
  URL: 'website',
};

function readMeCardFields(qrText: string): CardFields {
  const { country } = detectLocale(qrText);
  const properties = [...qrText.replace(MECARD_PREFIX, '').matchAll(MECARD_PROPERTY)];
  const values = properties.flatMap(([, name = '', escapedValue = '']): ContactValue[] => {
    const target = MECARD_FIELD_KEYS[name.toUpperCase()];
    const parts = escapedValue.split(/(?<!\\),/).map((part) => part.replace(/\\(.)/gs, '$1').trim());
    const [familyName = '', givenName = ''] = parts;
    if (target === 'fullName' || target === 'nameReading')
      return [{ target, text: joinPersonName({ familyName, givenName }) }];
    const text = parts.filter(Boolean).join(', ');
    if (target === 'phone' && getLineType(text, country) === 'mobile') return [{ target: 'mobile', text }];
    return target ? [{ target, text }] : [];
  });
  return assembleContact(values).fields;
}

/** Returns the valid fields in the payload of a QR code: a vCard, a MECARD or the URL of a website. */
export function readQrFields(qrText: string): CardFields {
  const text = qrText.trim();
  if (isVCardText(text)) return readVCardFields(text);
  if (MECARD_PREFIX.test(text)) return readMeCardFields(text);
  return isHostedPage(text) ? {} : assembleContact([{ target: 'website', text }]).fields;
}
