import { allFakers, type Faker } from '@faker-js/faker';
import { ACCENTED_LETTERS, PRINTABLE_ASCII } from '../apps/api/src/pipeline/ocr/recognition/alphabet';
import { drawBoolean, drawChoice, drawDigits, drawItem, drawString, drawWeighted } from './random';

const LATIN_LOCALES =
  'en_US;en_US;en_GB;en_GB;en_IN;en_AU;en_IE;en_CA;en_NG;de;de;fr;fr;fr;es;es;es_MX;pt_BR;pt_BR;pt_PT;it;nl;sv;nb_NO;da;fi;pl;cs_CZ;sk;hu;ro;tr;hr;id_ID';
const UNREADABLE_LOCALES = 'ko;ko;ko;ru;uk;el;ar;fa;he;th;ne;vi';
const PHONE_LABELS = 'Tel;TEL;Tel.;Tél.;Phone;Fax;FAX;Mobile;Mob;Cell;Móvil;Direct;Office;T;F;M;P;C;O;D;t;f;m;Tel/Fax';
const PHONE_PATTERNS =
  '+## ## #### ####;(###) ###-####;###.###.####;+## (0)## ### ####;0#-####-####;+1 ### ### ####;0# ## ## ## ##;(##) #####-####;+##-#-####-####;0### / ######-##;###-#### ext. ###;#### #### x##;0#0(####)####;+###########;1#1 11# #11#';
const COMMON_ACCENTED_LETTERS = 'áàâãäåçéèêëíîñóôõöøúü';
const SEPARATORS = ', ;, ; ;   ; | ; · ; • ; - ; – ; / ;  |  ; & ';

function drawFaker(locales: string): Faker {
  return allFakers[drawChoice(locales) as keyof typeof allFakers];
}

function drawLabel(labels: string): string {
  return drawBoolean(0.5) ? drawChoice(labels) + drawChoice(': ;: ; ;  ;. ; : ;:') : '';
}

function drawSlug(faker: Faker): string {
  const word = drawBoolean(0.6)
    ? faker.person.lastName()
    : drawBoolean(0.7)
      ? faker.word.noun()
      : faker.string.alpha(4);
  return faker.helpers.slugify(word).toLowerCase();
}

function drawDomain(faker: Faker): string {
  const suffix = drawBoolean(0.3) ? drawChoice(';-') + drawSlug(faker) : '';
  const topLevelDomain = drawBoolean(0.6)
    ? drawChoice('com;com;co.jp;co.uk;com.br;io;ai;org;net;jp;com.cn;com.au;in;nl;pl;it')
    : faker.string.alpha({ length: { min: 2, max: 3 }, casing: 'lower' });
  return `${drawSlug(faker)}${suffix}${drawBoolean(0.06) ? drawDigits('##') : ''}.${topLevelDomain}`;
}

function drawEmail(faker: Faker): string {
  const firstPart = drawSlug(faker).slice(0, drawItem([1, 5, 9]));
  const lastPart = drawBoolean(0.7) ? drawChoice('.;.;_;-;') + drawSlug(faker) : '';
  const digits = drawDigits(drawChoice(';;;;;#;##;####'));
  return `${drawLabel('E-mail;Email;E;e;Mail')}${firstPart}${lastPart}${digits}@${drawDomain(faker)}`;
}

export function drawPhoneNumber(): string {
  return drawDigits(drawChoice(PHONE_PATTERNS));
}

export function drawContactText(faker = drawFaker(LATIN_LOCALES)): string {
  const drawUrl = (): string => drawChoice('www.;www.;;https://;http://www.') + drawDomain(faker) + drawChoice(';;;/');
  return drawWeighted([
    [4, () => drawLabel(PHONE_LABELS) + drawPhoneNumber()],
    [3, () => drawEmail(faker)],
    [1.5, () => drawLabel('Web;URL;W;w') + drawUrl()],
  ]);
}

function drawPhrase(faker: Faker): string {
  const { person, company, location } = faker;
  const drawCode = (): string => drawChoice('?#? #??;??# #??;##?;#F;Nº ##;#º ?;#ª;#st;##th;?.?.;???;(???);?&?');
  return drawWeighted([
    [4, () => person.fullName()],
    [2, () => company.name() + drawChoice(';;;;;;;®;™; Co., Ltd.; LLC; III')],
    [1.5, () => person.jobTitle()],
    [3, () => location.streetAddress(drawBoolean(0.3))],
    [2, () => `${location.city()} ${drawDigits(drawChoice('#####;####-###;####;### ###'))}`],
    [1.5, () => faker.helpers.replaceSymbols(drawCode())],
    [0.4, () => drawChoice("de l';de l’;d’;L';O’;D'") + person.lastName()],
    [0.8, () => person.fullName().replace('i', 'í')],
    [0.3, () => `#${drawDigits('##-##')}`],
    [1.5, () => faker.commerce.productName()],
    [0.5, () => drawString(`${PRINTABLE_ASCII}©€£¥ßıİ`, 4, 12)],
  ]);
}

/** Real words have too few accents to train on, and would teach the head to guess them from the spelling. */
function addAccents(text: string): string {
  const hasRareAccents = drawBoolean(0.3);
  return text.replace(/[a-z]/gi, (letter) => {
    const base = letter.toLowerCase();
    const variants = [...ACCENTED_LETTERS].filter((accented) => accented.normalize('NFD').startsWith(base));
    variants.push(...({ a: 'æ', d: 'đ', i: 'ı', l: 'ł', o: 'øœ', s: 'ß' }[base] ?? ''));
    const choices = variants.filter((variant) => hasRareAccents || COMMON_ACCENTED_LETTERS.includes(variant));
    if (choices.length === 0 || !drawBoolean(0.33)) return letter;
    return letter === base ? drawItem(choices) : drawItem(choices).toUpperCase();
  });
}

export function drawLatinText(): string {
  const faker = drawFaker(LATIN_LOCALES);
  if (drawBoolean(0.04)) return drawChoice(`${PHONE_LABELS};E;W;A;e;w`) + drawChoice(';;.;:');
  if (drawBoolean(0.33)) {
    return drawContactText(faker) + (drawBoolean(0.15) ? drawChoice(SEPARATORS) + drawContactText(faker) : '');
  }
  const phrase = drawPhrase(faker) + (drawBoolean(0.4) ? drawChoice(SEPARATORS) + drawPhrase(faker) : '');
  const text = drawBoolean(0.28) ? addAccents(phrase) : phrase;
  return drawBoolean(0.22) ? text.toLocaleUpperCase(drawBoolean(0.03) ? 'tr' : 'en') : text;
}

export function drawUnreadableText(): string {
  const { person, location } = drawFaker(UNREADABLE_LOCALES);
  const text = drawBoolean(0.5) ? person.fullName() : `${location.city()} ${location.streetAddress()}`;
  // Right-to-left layout would move digits and Latin words away from their position in the label.
  return /[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(text) ? text.replace(/[!-~]/g, '') : text;
}
