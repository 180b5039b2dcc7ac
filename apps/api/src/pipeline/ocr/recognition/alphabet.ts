/** Stands for any Han character outside `ALPHABET`. The Han head tells which. */
export const HAN_PLACEHOLDER = '漢';

/** Stands for a word in a script that the recogniser cannot read. */
export const UNREADABLE_CHARACTER = '\ufffd';

export const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]/u;

export const CJK_TEXT = new RegExp(`^(?:${CJK_CHARACTER.source} ?)+$`, 'u');

/** The characters that stand for the pictograms which label contact details. */
export const ICON_CHARACTERS = { phone: '☎', mobile: '📱', fax: '📠', email: '✉', address: '📍', website: '🌐' };

export const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)).join('');
export const ACCENTED_LETTERS = 'áàâãäåāăąæçćčďđéèêëēėęěğíìîïīľłñńňóòôõöøōőœřśşšșťțúùûüūůűýźżž';
export const HIRAGANA =
  'あいうえおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろわをん';
export const KATAKANA =
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロワヲンヴヶー';
const OTHER_LETTERS = 'ßıİºª〇一二三々';
const SYMBOLS = '·®©™€£¥〒、。「」【】㈱㈲';

/** The classes of the sequence head. Index 0 is the CTC blank. Changing this list requires training the head again. */
export const ALPHABET = [
  '',
  ...PRINTABLE_ASCII,
  HAN_PLACEHOLDER,
  UNREADABLE_CHARACTER,
  ...ACCENTED_LETTERS,
  ...ACCENTED_LETTERS.toUpperCase(),
  ...HIRAGANA,
  ...KATAKANA,
  ...OTHER_LETTERS,
  ...SYMBOLS,
  ...Object.values(ICON_CHARACTERS),
];

/** The backbone's own output layer has an opinion on the first classes of `ALPHABET`: blank, ASCII and Han. */
export const BACKBONE_CLASS_COUNT = ALPHABET.indexOf(HAN_PLACEHOLDER) + 1;

const CLASS_INDEXES = new Map(ALPHABET.map((character, index) => [character, index]));
const EQUIVALENT_CHARACTERS: [RegExp, string][] = [
  [/[\p{Pd}−]/u, '-'],
  [/[‘’´′]/, "'"],
  [/[“”″]/, '"'],
  [/[•・‧●■◆]/, '·'],
  [/[│∣]/, '|'],
  [/°/, 'º'],
  [/\p{sc=Han}/u, HAN_PLACEHOLDER],
];

/** Returns the index in `ALPHABET` of the class that `character` is read as, or `undefined` if it has none. */
export function findClassIndex(character: string): number | undefined {
  const equivalent = EQUIVALENT_CHARACTERS.find(([pattern]) => pattern.test(character))?.[1];
  return CLASS_INDEXES.get(character) ?? CLASS_INDEXES.get(equivalent ?? character.normalize('NFKC'));
}
