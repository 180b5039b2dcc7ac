import { faker, fakerJA, fakerZH_CN, fakerZH_TW } from '@faker-js/faker';
import { toHiragana } from 'wanakana';
import { HIRAGANA, KATAKANA } from '../apps/api/src/pipeline/ocr/recognition/alphabet';
import { NAME_VARIANTS, type JapaneseNouns } from './hanCharacters';
import { drawContactText, drawPhoneNumber } from './latinText';
import { drawBoolean, drawChoice, drawDigits, drawInteger, drawItem, drawString, drawWeighted } from './random';

const CONFUSABLE_KATAKANA = 'バパビピブプベペボポァアィイェエォオッツシソンャヤュユョヨーヴ';
const CONFUSABLE_HIRAGANA = 'ばぱびぴぶぷべぺぼぽっつゃやゅゆょよ';
const PLAIN_HIRAGANA = HIRAGANA.replace(/[っゃゅょぱぴぷぺぽ]/g, '');
const JAPANESE_NUMBER_PATTERNS = '0#-####-####;0##（###）####;（0##）###-####;0#0-####-####;0##(###)####';

function convertToKanjiNumerals(text: string): string {
  const dash = drawChoice('-;－;－;―;・;の');
  return text.replace(/\d/g, (digit) => '〇一二三四五六七八九'.charAt(Number(digit))).replaceAll('-', dash);
}

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

function drawNumerals(patterns: string, isVertical: boolean): string {
  // 一, 二 and 三 merge in a column, so they get more than their share.
  const text = drawDigits(drawChoice(patterns).replaceAll('#', () => drawChoice('#;#;#;#;#;#;#;1;2;3')));
  if (drawBoolean(isVertical ? 0.8 : 0.05)) return convertToKanjiNumerals(text);
  return drawBoolean(0.15) ? convertToFullWidth(text) : text;
}

/** Returns a generator of lines such as those of Japanese business cards. */
export function createJapaneseTextGenerator(nouns: JapaneseNouns): (isVertical: boolean) => string {
  const allNouns = Object.values(nouns).flat();
  const loanwords = [...nouns.common, ...nouns.verbal, ...nouns.organizations].filter((noun) =>
    /^[ァ-ー]+$/.test(noun),
  );
  const hiraganaWords = allNouns.filter((noun) => /[ぁ-ん]{2}/.test(noun));
  const kanaNames = nouns.names.filter((name) => /[ぁ-ん]/.test(name));
  const lookalikeWords = allNouns.filter((noun) => /[力工夕卜口二八一才千ヶ々]/.test(noun));
  const drawWord = (): string =>
    drawWeighted([
      [5, () => drawItem(loanwords)],
      [2, () => drawItem(hiraganaWords)],
      [1, () => drawItem(lookalikeWords)],
      [2, () => drawItem(nouns.verbal)],
      [1, () => drawItem(nouns.organizations)],
      [0.7, () => faker.string.alpha({ length: { min: 2, max: 4 }, casing: 'upper' })],
    ]);
  const drawSpace = (): string => drawChoice(';; ;　');
  const drawName = (): string =>
    drawBoolean(0.5)
      ? fakerJA.person.fullName()
      : drawItem(nouns.names) + drawString(NAME_VARIANTS, 0, 1) + drawChoice('; ;　') + drawItem(nouns.names);
  const drawLegalForm = (): string => drawChoice('株式会社;株式会社;有限会社;合同会社;（株）;(有);㈱;㈲;法人');
  const drawPlace = (): string => drawItem(nouns.places) + drawChoice('市;区;町;県;');

  return (isVertical) => {
    const drawNumber = (patterns: string): string => drawNumerals(patterns, isVertical);
    const drawPhoneLabel = (): string => drawChoice('電話;携帯;TEL;FAX;ＴＥＬ;ＦＡＸ;直通') + drawChoice('; ;：;　');
    return drawWeighted([
      [3, drawName],
      [1.5, () => drawLegalForm() + drawSpace() + drawWord()],
      [1.5, () => drawWord() + drawWord() + drawSpace() + drawChoice('株式会社;;;')],
      [2, () => drawWord() + drawChoice('部;課;室;・;第一部;第二課') + drawSpace() + drawWord()],
      [1, () => `〒${drawSpace()}${drawNumber('###-####')} ${drawPlace()}`],
      [1.5, () => drawPlace() + drawNumber('#-##-#;#丁目#番##号;#-#-##;###番地')],
      [1, () => `${drawNumber('#-#')} ${drawWord()}${drawChoice('ビル;タワー;')}${drawNumber('#階; ##F;#F;###号室')}`],
      [isVertical ? 3 : 1, () => drawPhoneLabel() + drawNumber(JAPANESE_NUMBER_PATTERNS) + drawChoice(';;;;（代）')],
      [1, () => `${toHiragana(drawItem(loanwords))} ${drawString(HIRAGANA + CONFUSABLE_HIRAGANA, 3, 5)}`],
      [1, () => `${drawString(PLAIN_HIRAGANA, 1, 4)} ${drawString(PLAIN_HIRAGANA, 0, 3)}`],
      [0.5, () => `${drawItem(nouns.names)} ${drawItem(kanaNames)}`],
      [1.5, () => drawString(KATAKANA + CONFUSABLE_KATAKANA.repeat(3), 5, 10)],
      [
        0.6,
        () =>
          `${drawChoice(';「;【')}${drawWord()}${drawChoice('を、;と;の;へ;で')}${drawWord()}${drawChoice('。;」;】')}`,
      ],
      [0.7, () => [...drawName()].slice(0, drawInteger(1, 2)).join('')],
    ]);
  };
}

/** Draws from the forms of one kanji that differ by a stroke or two, and that people insist on in their names. */
export function drawVariantKanji(): string {
  return drawString('高髙高髙崎﨑崎﨑吉𠮷吉𠮷吉𠮷吉𠮷徳德濱濵邊邉斉斎齊齋柳栁瀬瀨富冨恵惠館舘', 5, 9);
}

export function drawChineseText(): string {
  const { person, location } = drawBoolean(0.7) ? fakerZH_CN : fakerZH_TW;
  return drawWeighted([
    [2, () => `${person.fullName()} ${drawChoice(';;经理;總經理;工程师;销售总监')}`],
    [1, () => fakerZH_CN.company.name()],
    [2, () => drawChoice(';地址：') + location.city() + location.streetAddress()],
    [1, () => drawChoice('电话：;手机：;传真:;傳真 ;电 话：') + drawPhoneNumber()],
    [0.5, () => drawChoice('邮箱：;网址：') + drawContactText()],
  ]);
}

/** Returns a generator of lines that runs through `characters` in random order, so that each is equally frequent. */
export function createCoverageTextGenerator(characters: string[]): () => string {
  const pending: string[] = [];
  return () => {
    if (pending.length === 0) pending.push(...faker.helpers.shuffle(characters));
    return pending.splice(0, drawInteger(5, 10)).join('');
  };
}
