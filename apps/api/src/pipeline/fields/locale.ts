import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { FieldAssignment } from '../types';
import { CJK_CLASS, countMatches } from './text/scripts';
import countriesByAccents from './vocabulary/accents.json' with { type: 'json' };

export interface CardLocale {
  language: FieldAssignment['language'];
  /** The country whose numbering plan applies to numbers without a country code. */
  country: CountryCode | undefined;
  /** The accented letters of that country's languages, in lower case. */
  accents: string;
}

const OTHER_SCRIPT_WORD = new RegExp(
  `${UNREADABLE_CHARACTER}|(?:(?![\\p{Script=Latin}\\p{Script=Common}${CJK_CLASS}])\\p{L})+`,
  'gu',
);
const CJK_RUN = new RegExp(`[${CJK_CLASS}](?: ?[${CJK_CLASS}])+`, 'gu');
const JAPANESE_MARKER =
  /[\p{Script=Hiragana}\p{Script=Katakana}]{2}|[〒県]|会社|丁目|東京|携帯|営業|取締|\.jp\b|\+81/gu;
const CHINESE_MARKER =
  /公司|地址|[电话传邮经总务业际东广华术师厦场销售网址傳號臺樓]|手[机機]|\.(?:cn|tw|hk)\b|\+8(?:6|86|52)/gu;
const MIN_CJK_CHARACTER_COUNT = 4;
const MIN_OTHER_WORD_COUNT = 2;

/** Postal codes, words and number formats that identify a country. */
const COUNTRY_PATTERNS: [CountryCode, RegExp][] = [
  ['AU', /\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT|NT),? \d{4}\b/],
  ['US', /\b[A-Z]{2},? \d{5}(?!-\d{3}\b)\b/],
  ['GB', /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/],
  ['PT', /\b\d{4}-\d{3} \p{L}/u],
  ['BR', /\b\d{5}-\d{3}\b|\([1-9]{2}\) ?(?:\d{4}-|9 ?\d{4}[-. ])\d{4}|\b(?:Rua|Fone|CEP)\b/i],
  ['CA', /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/],
  ['DE', /stra(?:ß|ss)e\b|\bGmbH\b/i],
  ['FR', /\b0[1-9](?:[ .]\d\d){4}\b/],
  ['ES', /\b(?:Calle|Avda|Tfno|C\/|S\.L\.)/],
  ['IN', /\b(?:Pvt|Nagar|India)\b/i],
];

function detectLanguage(text: string): CardLocale['language'] {
  const cjkCount = text.match(CJK_RUN)?.join('').length ?? 0;
  const otherWordCount = countMatches(text, OTHER_SCRIPT_WORD);
  if (otherWordCount >= MIN_OTHER_WORD_COUNT && 2 * otherWordCount > cjkCount) return 'other';
  if (cjkCount < MIN_CJK_CHARACTER_COUNT) return 'en';
  return countMatches(text, CHINESE_MARKER) > countMatches(text, JAPANESE_MARKER) ? 'zh' : 'ja';
}

function detectCountry(text: string, language: CardLocale['language']): CountryCode | undefined {
  if (language === 'ja') return 'JP';
  const internationalNumber = /\+\d[\d ().-]{7,}/.exec(text)?.[0] ?? '';
  const topLevelDomain = /(?:@|www\.)[\w.-]+\.(?!co|io|me|ai|tv)([a-z]{2})(?![\w.])/.exec(text)?.[1] ?? '';
  const domainCountry = topLevelDomain.toUpperCase().replace('UK', 'GB');
  return (
    parsePhoneNumberFromString(internationalNumber)?.country ??
    (isSupportedCountry(domainCountry) ? domainCountry : undefined) ??
    (language === 'zh' ? 'CN' : COUNTRY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0])
  );
}

export function detectLocale(text: string): CardLocale {
  const language = detectLanguage(text);
  const country = detectCountry(text, language);
  const [accents = ''] =
    Object.entries(countriesByAccents).find(([, countries]) => countries.includes(country ?? '')) ?? [];
  return { language, country, accents };
}
