import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameReading, joinFragments, restoreTrailingMark } from '../../src/pipeline/crops/fragments';
import { IDENTIFYING_FIELD_KEYS, limitPartitions, planReview } from '../../src/pipeline/crops/planReview';
import { findSpanBox, listSpanCharacters } from '../../src/pipeline/crops/spans';
import { createDigitizedCard, SARAH } from './digitizedCard';

/** Returns the fragments of `fieldKey` as `[partition:text]`, with the separators between them. */
function formatPlan(fieldKey, values, options) {
  return planReview(createDigitizedCard(values, options))
    .find((candidate) => candidate.fieldKey === fieldKey)
    ?.fragments.map(({ separator, partition, text }) => `${separator}[${partition}:${text}]`)
    .join('');
}

function readSpans({ sides }, spans) {
  return listSpanCharacters(sides[0], spans)
    .map(({ text }) => text)
    .join('');
}

/** Each case is a field, the name on the card, and the expected plan, from which the field's text is derived. */
const CASES = [
  ['fullName', '', '[1:Sarah] [2:Miller]'],
  ['fullName', '', '[1:Dr. Sarah] [2:Miller, PhD]'],
  ['fullName', '', '[1:Mag. J. Robert] [2:van Dijk]'],
  ['fullName', '', '[1:Sarah][2:Miller]'],
  ['fullName', '', '[1:渡辺] [2:隆之]'],
  ['fullName', '', '[1:佐々木][2:健]'],
  ['fullName', '', '[1:𠮷田][2:花子]'],
  ['phone', 'Sarah Miller', '[1:(415) 555-][2:0134]'],
  ['phone', 'Sarah Miller', '[1:Phone: 07 5550] [2:4750]'],
  ['mobile', 'Sarah Miller', '[1:090123][2:45678]'],
  ['fax', 'Sarah Miller', '[1:+44 20 7946] [2:0958]'],
  ['title', 'Sarah Miller', '[1:Head of Sales]'],
  ['department', 'Sarah Miller', '[2:Research]'],
  ['address', 'Sarah Miller', '[3:12 Main Street, Springfield 62704-1234]'],
  ['address', 'Sarah Miller', '[3:12 Main Street] [1:415 555] [2:0134]'],
  ['email', 'Sarah Miller', '[1:sarah.][2:miller@][3:kitelabs.com]'],
  ['email', 'Sarah Miller', '[2:miller_][1:sarah@][3:kitelabs.com]'],
  ['email', 'Sarah Miller', '[2:mil1er][1:s@][3:kitelabs.com]'],
  ['email', 'Sarah Miller', '[1:in][2:fo@][1:sarah][2:miller.][3:com]'],
  ['email', 'Jörg Müller', '[2:mueller][1:joerg@][3:werk.de]'],
  ['email', '渡辺 隆之', '[2:takayuki_][1:watanabe@][3:soranova.co.jp]'],
  ['company', 'Sarah Miller', '[1:Sarah] [2:Miller] [3:Design]'],
  ['company', 'Sarah Miller', '[3:Law Office of] [1:SARAH] [2:MILLER]'],
  ['company', 'Ora Waters', '[3:Acme Corporation]'],
  ['company', '高橋 翔平', '[1:高橋][2:翔平][3:税理士事務所]'],
  ['website', 'Sarah Miller', '[3:linkedin.com/in/][1:sarah-][2:miller]'],
  ['nameReading', '渡辺 隆之', '[1:わたなべ] [2:たかゆき]'],
  ['nameReading', '渡辺 隆之', '[2:Takayuki] [1:Watanabe]'],
];

for (const [fieldKey, fullName, expected] of CASES) {
  test(`cuts ${fieldKey} as ${expected}`, () => {
    assert.equal(formatPlan(fieldKey, { fullName, [fieldKey]: expected.replace(/\[\d:|\]/g, '') }), expected);
  });
}

test('takes the order of a local part from the reading of a rare name', () => {
  const values = { fullName: '勅使河原 蓮', nameReading: 'テシガハラ レン', email: 'ren.teshigahara@kite.jp' };
  assert.equal(formatPlan('email', values), '[2:ren.][1:teshigahara@][3:kite.jp]');
});

test('withholds a local part whose order is unknown while the name is also under review', () => {
  const values = { fullName: '勅使河原 蓮', email: 'ren.teshigahara@kite.jp' };
  assert.equal(formatPlan('email', values), undefined);
  assert.ok(formatPlan('email', values, { reviewFields: ['email'] }));
});

test('withholds an address whose local part and domain spell the same part of the name', () => {
  assert.equal(formatPlan('email', { ...SARAH, email: 'miller@miller.com' }), undefined);
});

test('cuts unassigned text as a name, and other text where it spells that name', () => {
  const options = {
    reviewFields: ['fullName', 'company', 'email'],
    unassigned: [
      ['Ada Byron', 'fullName'],
      ['Kite Labs', 'company'],
    ],
  };
  const values = { email: 'byron.ada@kite.com' };
  assert.equal(formatPlan('fullName', values, options), '[1:Ada] [2:Byron]');
  assert.equal(formatPlan('company', values, options), '[1:Kite] [2:Labs]');
  assert.equal(formatPlan('email', values, options), '[2:byron.][1:ada@][3:kite.com]');
});

test('cuts text in an unreadable script between its words', () => {
  const card = createDigitizedCard({}, { reviewFields: ['fullName'], unassigned: [['\uFFFD \uFFFD', 'fullName']] });
  card.unassigned[0].text = '';
  const [{ fragments }] = planReview(card);
  assert.deepEqual(
    fragments.map(({ separator, partition }) => [separator, partition]),
    [
      ['', 1],
      [' ', 2],
    ],
  );
  assert.equal(joinFragments('fullName', fragments), undefined);
});

test('leaves out a name that cannot be cut and a value that is not printed', () => {
  const card = createDigitizedCard({ fullName: '森', company: 'Kite Labs' });
  card.fields.company.spans = [];
  assert.deepEqual(planReview(card), []);
});

test('locates the fragments of a value that differs from its printed text', () => {
  const card = createDigitizedCard({
    fullName: { text: 'S A R A H  M I L L E R', value: 'SARAH MILLER' },
    phone: { text: '〇五二-五〇三-二一三七', value: '052-503-2137' },
    email: { text: 'sarahrniller@kite.com', value: 'sarahmiller@kite.com' },
    website: { text: 'kite.com', value: 'https://kite.com' },
  });
  assert.deepEqual(
    planReview(card).flatMap(({ fragments }) => fragments.map(({ spans }) => readSpans(card, spans))),
    ['SARAH', 'MILLER', '〇五二-五〇三-', '二一三七', 'sarah', 'rniller@', 'kite.com', 'kite.com'],
  );
});

test('keeps the fields that fit into the staffed partitions', () => {
  const candidates = planReview(createDigitizedCard(SARAH));
  const listFieldKeys = (partitionCount) => limitPartitions(candidates, partitionCount).map(({ fieldKey }) => fieldKey);
  assert.deepEqual([0, 1, 2, 3].map(listFieldKeys), [
    [],
    ['company'],
    ['fullName', 'department', 'title', 'phone'],
    Object.keys(SARAH),
  ]);
});

test("a span's box excludes the label on its line", () => {
  const [side] = createDigitizedCard({ phone: 'Telephone: 555 0134' }).sides;
  const { characters } = side.lines[0];
  const box = findSpanBox(side, [{ side: 'front', lineIndex: 0, startIndex: 11, endIndex: 19 }]);
  assert.ok(characters[9].center < box.left && box.left < characters[11].center);
  assert.ok(box.left + box.width > characters[18].center);
});

test('restores an omitted punctuation mark, but not one that the operator replaced or typed earlier', () => {
  assert.deepEqual(
    ['sarah', 'sarah_', 'sarah.m'].map((text) => restoreTrailingMark('sarab.', text)),
    ['sarah.', 'sarah_', 'sarah.m'],
  );
});

test('joins fragments without repeating a mark, and validates the result', () => {
  const joinEmail = (...texts) =>
    joinFragments(
      'email',
      texts.map((text) => ({ text, separator: '' })),
    );
  assert.equal(joinEmail('sarah.', '.miller@', '@kite.com'), 'sarah.miller@kite.com');
  assert.equal(joinEmail('sarah.', 'miller@', 'kite'), undefined);
  assert.equal(joinFragments('website', [{ text: 'kite.com', separator: '' }]), 'https://kite.com');
});

test('readings agree across width, spacing and separators, but not across letters', () => {
  assert.ok(isSameReading('phone', '(03) 5550', '03-5550'));
  assert.ok(isSameReading('address', '東京都港区１ー２\n青葉ビル', '東京都港区1-2, 青葉ビル'));
  assert.ok(isSameReading('email', 'Sarah', 'sarah'));
  assert.ok(!isSameReading('phone', '+81 3', '81 3'));
  assert.ok(!isSameReading('fullName', 'Müller', 'Muller'));
  assert.ok(!isSameReading('fullName', '髙橋', '高橋'));
  assert.ok(!isSameReading('company', 'Kite Labs', 'KiteLabs'));
});

test('fragments join to the value, match their spans, and keep the parts of the name apart', () => {
  const parts = fc.tuple(fc.stringMatching(/^[A-L][a-l]{3,8}$/), fc.stringMatching(/^[P-Z][p-z]{3,8}$/));
  const separators = fc.constantFrom('', '.', '_', '-');
  const phones = fc.stringMatching(/^\+?\d{2,4}([ -]?\d{2,4}){2,3}$/);
  const property = fc.property(parts, separators, fc.boolean(), phones, (nameParts, separator, isReversed, phone) => {
    const words = isReversed ? nameParts.toReversed() : nameParts;
    const email = `${words.join(separator)}@${words.join('')}.com`.toLowerCase();
    const card = createDigitizedCard({
      fullName: nameParts.join(' '),
      company: `${words.join(' ')} & Co.`,
      phone,
      email,
    });
    const candidates = planReview(card);
    assert.equal(candidates.length, 4);
    for (const { fieldKey, text, fragments } of candidates) {
      assert.equal(joinFragments(fieldKey, fragments), text);
      if (IDENTIFYING_FIELD_KEYS.includes(fieldKey))
        assert.ok(new Set(fragments.map(({ partition }) => partition)).size > 1);
      for (const fragment of fragments) {
        assert.equal(readSpans(card, fragment.spans), fragment.text.replaceAll(' ', ''));
        const partIndex = nameParts.findIndex((part) => fragment.text.toLowerCase().includes(part.toLowerCase()));
        if (partIndex >= 0) assert.equal(fragment.partition, partIndex + 1);
      }
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});
