import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { assignCard, readCard } from './cardLayout';

const COMPANY = { text: '株式会社サンプル商事', size: 32 };
const NAME = { text: '山田 太郎', size: 54 };

test('assigns every field of a Japanese card', () => {
  const assignment = assignCard([
    COMPANY,
    '営業部 第一課 課長',
    { text: 'やまだ たろう', size: 14 },
    NAME,
    '',
    '〒100-0001 東京都千代田区千代田1-2-3',
    'サンプルビル5F',
    'ＴＥＬ 03-1234-5678 FAX 03-1234-5679',
    '携帯 090-1234-5678',
    'E-mail: yamada@sample.co.jp',
  ]);

  assert.deepEqual(getFieldValues(assignment), {
    fullName: '山田 太郎',
    nameReading: 'やまだ たろう',
    company: '株式会社サンプル商事',
    department: '営業部 第一課',
    title: '課長',
    phone: '03-1234-5678',
    mobile: '090-1234-5678',
    fax: '03-1234-5679',
    email: 'yamada@sample.co.jp',
    address: '〒100-0001 東京都千代田区千代田1-2-3\nサンプルビル5F',
  });
  assert.equal(assignment.language, 'ja');
});

test('reads vertical columns from right to left and converts kanji numerals only in phone numbers', () => {
  const columns = [
    { text: '丸和産業株式会社', size: 34, left: 520, top: 60 },
    { text: '代表取締役', left: 400, top: 160 },
    { text: '鈴木 はるか', size: 60, left: 320, top: 160 },
    { text: '〒五三〇－〇〇〇一', left: 160, top: 500 },
    { text: '大阪市北区梅田一丁目二番三号', left: 125, top: 500 },
    { text: '電話 〇六（一二三四）五六七八', left: 90, top: 500 },
  ];

  assert.deepEqual(readCard(columns.map((column) => ({ ...column, isVertical: true }))), {
    fullName: '鈴木 はるか',
    company: '丸和産業株式会社',
    title: '代表取締役',
    phone: '06(1234)5678',
    address: '〒五三〇-〇〇〇一\n大阪市北区梅田一丁目二番三号',
  });
});

test('joins a name whose characters were detected one by one', () => {
  const characters = [...'森健一'].map((text, index) => ({ text, size: 56, left: 200 + 140 * index, top: 250 }));
  const { fullName } = assignCard([COMPANY, ...characters, '', 'TEL 03-1234-5678']).fields;

  assert.equal(fullName?.value, '森 健一');
  assert.deepEqual(
    fullName?.spans.map(({ lineIndex }) => lineIndex),
    [1, 2, 3],
  );
});

test('takes the Japanese text of a bilingual card, with the romaji as the reading', () => {
  const values = readCard([
    COMPANY,
    'Sample Trading Co., Ltd.',
    '',
    '部長',
    NAME,
    'Taro Yamada',
    '',
    'taro.yamada@sample-trading.jp',
  ]);

  assert.equal(values.fullName, '山田 太郎');
  assert.equal(values.nameReading, 'Taro Yamada');
  assert.equal(values.company, '株式会社サンプル商事');
});

for (const [text, department, title] of [
  ['経営企画室室長', '経営企画室', '室長'],
  ['営業部長', undefined, '営業部長'],
  ['開発本部 基盤グループ シニアマネージャー', '開発本部 基盤グループ', 'シニアマネージャー'],
] as const) {
  test(`splits ${text} into department and title`, () => {
    const values = readCard([COMPANY, '', text, NAME]);

    assert.deepEqual([values.department, values.title], [department, title]);
  });
}

test('does not take a family name that ends in 部 for a department', () => {
  assert.deepEqual(readCard([COMPANY, '', { text: '服部 誠', size: 54 }]), {
    fullName: '服部 誠',
    company: COMPANY.text,
  });
});

for (const fullName of ['髙橋 一郎', '山﨑 花子', '𠮷田 誠']) {
  test(`keeps the variant kanji of ${fullName}`, () => {
    const field = assignCard([COMPANY, '', { text: fullName, size: 54 }]).fields.fullName;

    assert.equal(field?.value, fullName);
    assert.deepEqual(field.spans, [{ side: 'front', lineIndex: 1, startIndex: 0, endIndex: [...fullName].length }]);
  });
}

test('does not take a postal code without 〒 for a phone number', () => {
  const values = readCard([COMPANY, NAME, '', '113-8656', '東京都文京区本郷7-3-1']);

  assert.equal(values.phone, undefined);
  assert.equal(values.address, '113-8656\n東京都文京区本郷7-3-1');
});

test('reads an office named after a profession, and an address that ends in a lot number', () => {
  const values = readCard([{ text: '斉藤税理士事務所', size: 34 }, '', '税理士', NAME, '', '奈良県奈良市登大路町三一']);

  assert.deepEqual(values, {
    fullName: NAME.text,
    company: '斉藤税理士事務所',
    title: '税理士',
    address: '奈良県奈良市登大路町三一',
  });
});

test('assigns every field of a Chinese card', () => {
  const assignment = assignCard([
    { text: '上海华东机电设备有限公司', size: 34 },
    '',
    { text: '张伟 销售经理', size: 50 },
    '',
    '地址：上海市闵行区七莘路1855号3楼',
    '电话：021-64881234 传真：021-64881236',
    '手机：13801234567 QQ：123456789',
  ]);

  assert.deepEqual(getFieldValues(assignment), {
    fullName: '张伟',
    company: '上海华东机电设备有限公司',
    title: '销售经理',
    phone: '021-64881234',
    mobile: '13801234567',
    fax: '021-64881236',
    address: '上海市闵行区七莘路1855号3楼',
  });
  assert.equal(assignment.language, 'zh');
});
