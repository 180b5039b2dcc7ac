import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createSearchText, findMatchRanges, matchesSearchQuery, parseSearchQuery } from '../src/search';
import { normalizeLineText } from '../src/text';

const matchesCard = (query, fields) => matchesSearchQuery(createSearchText(fields), parseSearchQuery(query));

const MATCHING_QUERIES = {
  'Kite Labs': ['kite', 'KITE', 'ｋｉｔｅ', 'labs kite', 'ite', ' kite\u3000la '],
  'José Weißdorn-Løkke': ['jose', 'JOSÉ', 'weissdorn', 'lokke'],
  'Dana O’Neil': ["o'neil"],
  'ヤマダ タロウ': ['yamada', 'yamad', 'やまだ', 'ﾔﾏﾀﾞ', 'やまd', 'やまだたろう', 'taro yamada', 'yamadataro'],
  サトウ: ['sato', 'satou', 'satoh', 'satoo', 'satō'],
  オオノ: ['ono', 'ohno', 'oono'],
  リョウタロウ: ['ryotaro', 'ryoutarou', 'ryotarou', 'ryohtaro'],
  イノウエ: ['inoue', 'ue'],
  シンバシ: ['shinbashi', 'shimbashi', 'sinbasi'],
  ケンイチ: ['kenichi', "ken'ichi", 'ken-ichi'],
  ハットリ: ['hattori', 'hat'],
  ファースト: ['fasuto', 'fa-suto'],
  'Taro Yamada': ['ヤマダ', 'たろう'],
  'Ken Satoh': ['さとう'],
  'Aya Homma': ['ほんま'],
  '山田 太郎': ['山田太郎', '太郎 山田', '田太'],
  山田太郎: ['山田 太郎'],
  髙橋: ['高橋'],
  高橋: ['髙橋'],
  '𠮷田 渡邊': ['吉田', '渡辺', '渡邉'],
  '株式会社 ABC': ['株式会社abc'],
  'ジョン・スミス': ['ジョンスミス'],
};

const NEAR_MISSES = {
  kite: ['Kit Electronics', 'Suzuki Tech', 'Kate Labs', 'White Labs', 'スズキ テツヤ'],
  book: ['Bok Tower'],
  bok: ['Book Works'],
  john: ['Jon Snow', 'Joun Park'],
  jon: ['John Snow'],
  soup: ['Sophia'],
  satou: ['サトシ', 'Satoshi'],
  さとう: ['Satoshi', 'サトシ'],
  ハハ: ['パパ'],
  やまた: ['ヤマダ'],
  あ: ['Manager'],
  ー: ['Manager'],
};

describe('matchesSearchQuery', () => {
  for (const [fullName, queries] of Object.entries(MATCHING_QUERIES)) {
    it(`finds ${fullName}`, () => {
      const failedQueries = queries.filter((query) => !matchesCard(query, { fullName }));
      assert.deepEqual(failedQueries, []);
    });
  }

  for (const [query, names] of Object.entries(NEAR_MISSES)) {
    it(`returns no near miss for ${query}`, () => {
      const matchedNames = names.filter((fullName) => matchesCard(query, { fullName }));
      assert.deepEqual(matchedNames, []);
    });
  }

  it('requires every word, in any searched field', () => {
    const fields = { fullName: '山田', nameReading: 'ヤマダ', company: '青葉', email: 'kite@example.com' };
    assert.ok(matchesCard('青葉 yamada', fields));
    assert.ok(!matchesCard('青葉 suzuki', fields));
    assert.ok(!matchesCard('山田青葉', fields));
    assert.ok(!matchesCard('kite', fields));
  });

  it('matches every substring of a value', () => {
    const unit = fc.oneof(
      fc.constantFrom(..."ouhnstOÉßΣİ '-.・ーっゃんうサトヴヶﾀﾊｳﾜﾞﾟｰ髙𠮷山㈱Ａ１김"),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), fc.nat(12), fc.nat(12), (text, start, length) => {
        const company = normalizeLineText(text);
        return matchesCard([...company].slice(start, start + length).join(''), { company });
      }),
      { seed: 6, numRuns: 5000 },
    );
  });
});

describe('findMatchRanges', () => {
  const cases = [
    ['Kite Labs', 'labs KI', ['Ki', 'Labs']],
    ['Weißdorn José', 'jose weiss', ['Weiß', 'José']],
    ['株式会社 𠮷田 太郎', '吉田太', ['𠮷田 太']],
    ['ﾔﾏﾀﾞ ﾀﾛｳ', 'yamada', ['ﾔﾏﾀﾞ']],
    ['サトウ ケン', 'satoh', ['サトウ']],
    ['Ken Sato', 'さとう', ['Sato']],
    ['Anna Hanna', 'ann nna', ['Anna', 'anna']],
    ['Kite Labs', 'kate', []],
  ];
  for (const [value, query, expected] of cases) {
    it(`locates "${query}" in "${value}"`, () => {
      const slices = findMatchRanges(value, parseSearchQuery(query)).map((range) => value.slice(...range));
      assert.deepEqual(slices, expected);
    });
  }
});
