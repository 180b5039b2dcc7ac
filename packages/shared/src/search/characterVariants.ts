/** Traditional and variant kanji found in names, each followed by its standard form. */
const KANJI_VARIANT_PAIRS = `
  髙高 﨑崎 嵜崎 碕崎 𠮷吉 邊辺 邉辺 齋斎 齊斉 澤沢 濱浜 濵浜 廣広 國国 櫻桜 德徳 惠恵 榮栄 眞真 淺浅 瀨瀬 瀧滝 龍竜
  嶋島 嶌島 冨富 峯峰 舘館 桒桑 栁柳 槇槙 藪薮 籔薮 條条 實実 壽寿 與与 彌弥 禮礼 豐豊 圓円 關関 黑黒 龜亀 藏蔵 學学
  會会 藝芸 鐵鉄 鐡鉄 氣気 團団 萬万 來来 傳伝 兒児 內内 增増 將将 巖巌 總総 應応 戶戸 曾曽 橫横 樂楽 權権 淸清
  淵渕 渊渕 溫温 滿満 爲為 狹狭 緖緒 縣県 繩縄 聰聡 莊荘 薰薫 衞衛 賴頼 鄕郷 鹽塩 靜静 靑青 顯顕 驛駅 檜桧 稻稲 穗穂
  嶽岳 惡悪 亞亜 寬寛 晉晋 曉暁 勳勲 劍剣 醫医 藥薬 經経 營営 發発 寶宝 讀読 賣売 鷗鴎 𡈽土 圡土 凉涼 埜野 杦杉`;

/** Letters that Unicode does not decompose, typographic punctuation, and the small kana of place names. */
const LETTER_VARIANTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '・': ' ',
  ヶ: 'け',
  ヵ: 'か',
};

const FIRST_HIRAGANA_CODE = 0x3041;
const FIRST_KATAKANA_CODE = 0x30a1;
const KANA_COUNT = 84;

/** Maps a lower-case character to the text that search treats as equal to it. */
export const CHARACTER_VARIANTS: ReadonlyMap<string, string> = new Map([
  ...Array.from({ length: KANA_COUNT }, (_, index): [string, string] => [
    String.fromCharCode(FIRST_KATAKANA_CODE + index),
    String.fromCharCode(FIRST_HIRAGANA_CODE + index),
  ]),
  ...KANJI_VARIANT_PAIRS.trim()
    .split(/\s+/)
    .map((pair): [string, string] => [pair.slice(0, -1), pair.slice(-1)]),
  ...Object.entries(LETTER_VARIANTS),
]);
