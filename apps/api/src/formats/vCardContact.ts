import { joinPersonName, VCARD_UNASSIGNED_PROPERTY } from '@deckle/shared';
import { joinAddress } from './address';
import { assembleContact, classifyPhoneLabel, type ContactValue, type ParsedContact } from './contact';
import type { VCardProperty } from './vCardProperties';

const DIRECT_TARGETS = new Map<string, ContactValue['target']>([
  ['TITLE', 'title'],
  ['EMAIL', 'email'],
  ['URL', 'website'],
  ['NOTE', 'note'],
  ['X-PHONETIC-ORG', 'companyReading'],
  [VCARD_UNASSIGNED_PROPERTY, 'unassigned'],
]);

/** Properties that are read together with another one. */
const COMBINED_PROPERTY = /^(?:FN|N|SORT-STRING|SOUND|LABEL|X-PHONETIC-\w+-NAME|X-ABLABEL|X-ABSHOWAS)$/;
/** Bookkeeping of the format or of an address book, which says nothing about the person. */
const METADATA_PROPERTY =
  /^(?:VERSION|PRODID|UID|REV|KIND|CLASS|SOURCE|PROFILE|CLIENTPIDMAP|X-AB(?:ADR|UID)|X-(?:MS-OL|IMAGE|ADDRESSING|SHARED-PHOTO|APPLE).*)$/;
const KANA_TEXT = /^[ぁ-ーｦ-ﾟ\s]+$/;
const LOWEST_PREFERENCE = 100;

function getText(property?: VCardProperty): string {
  return property?.components.join(';').trim() ?? '';
}

function keepKana(text = ''): string {
  return KANA_TEXT.test(text) ? text.trim() : '';
}

/** Ranks a property among those of its kind, lowest first: work before home, then by stated preference. */
function rankProperty({ parameters }: VCardProperty): number {
  const types = parameters.get('TYPE') ?? '';
  const preference = /pref/i.test(types) ? 1 : Number(parameters.get('PREF')) || LOWEST_PREFERENCE;
  return preference + (/home|pager/i.test(types) ? LOWEST_PREFERENCE : 0);
}

function readPropertyValues(property: VCardProperty, customLabel?: string): ContactValue[] {
  const { name, parameters, components } = property;
  const text = getText(property);
  const target = DIRECT_TARGETS.get(name);
  if (target) return [{ target, text }];
  if (name === 'TEL') return [{ target: classifyPhoneLabel([parameters.get('TYPE'), customLabel].join()), text }];
  if (name === 'ORG') {
    const [company = '', ...units] = components;
    return [
      { target: 'company', text: company },
      { target: 'department', text: units.join(' ') },
      { target: 'companyReading', text: keepKana(parameters.get('SORT-AS')) },
    ];
  }
  if (name === 'ADR') {
    const [postOfficeBox, extendedAddress, street, city, region, postalCode, country] = components;
    const streetLines = [street, extendedAddress, postOfficeBox];
    const address = joinAddress({ streetLines, city, region, postalCode, country });
    return [{ target: 'address', text: address || (parameters.get('LABEL') ?? '').replace(/[\\^]n/g, '\n') }];
  }
  if (COMBINED_PROPERTY.test(name) || METADATA_PROPERTY.test(name)) return [];
  return [{ target: 'unassigned', text, label: customLabel ?? name.replace(/^X-/, '') }];
}

function readNameValues(findProperty: (name: string) => VCardProperty | undefined): ContactValue[] {
  const readText = (name: string): string => getText(findProperty(name));
  const [familyName, givenName, middleName, prefix, suffix] = findProperty('N')?.components ?? [];
  const structuredName = joinPersonName({ familyName, givenName, middleName, prefix, suffix });
  const isCompanyName = readText('FN') === findProperty('ORG')?.components[0]?.trim();
  const isShownAsCompany = isCompanyName && (!structuredName || /company/i.test(readText('X-ABSHOWAS')));
  const fullName = (!isShownAsCompany && readText('FN')) || structuredName;
  const phoneticName = {
    familyName: readText('X-PHONETIC-LAST-NAME'),
    middleName: readText('X-PHONETIC-MIDDLE-NAME'),
    givenName: readText('X-PHONETIC-FIRST-NAME'),
  };
  const phoneticReading = joinPersonName(phoneticName, fullName);
  const sortString = readText('SORT-STRING');
  const sortWords = (text: string): string => text.split(' ').sort().join();
  const nameReading =
    (sortWords(sortString) === sortWords(phoneticReading) ? sortString : phoneticReading) ||
    // Japanese feature phones write SOUND;X-IRMC-N.
    keepKana(findProperty('SOUND')?.components.join(' ')) ||
    keepKana(sortString) ||
    keepKana(findProperty('N')?.parameters.get('SORT-AS')?.replaceAll(',', ' '));
  return [
    { target: /^org/i.test(readText('KIND')) ? 'company' : 'fullName', text: fullName },
    { target: 'nameReading', text: nameReading },
  ];
}

/** Maps the properties of one vCard to a card's fields. */
export function readVCardContact(properties: VCardProperty[]): ParsedContact {
  const findProperty = (name: string): VCardProperty | undefined => properties.find((entry) => entry.name === name);
  // Apple labels a property through an X-ABLabel of the same group, and wraps built-in labels as _$!<Work>!$_.
  const labelsByGroup = new Map(
    properties
      .filter(({ name, group }) => name === 'X-ABLABEL' && group)
      .map((property) => [property.group, getText(property).replace(/^_\$!<|>!\$_$/g, '')]),
  );
  const values = properties
    .map((property) => ({ property, rank: rankProperty(property) }))
    .sort((first, second) => first.rank - second.rank)
    .flatMap(({ property }) => readPropertyValues(property, labelsByGroup.get(property.group)));
  if (!values.some(({ target, text }) => target === 'address' && text)) {
    values.push({ target: 'address', text: getText(findProperty('LABEL')) });
  }
  return assembleContact([...readNameValues(findProperty), ...values]);
}
