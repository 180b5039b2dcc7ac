import { createSearchText, matchesSearchQuery, parseSearchQuery } from '@deckle/shared';
import fc from 'fast-check';
import { sortCards } from '../../src/store/cardOrder';
import { searchCards } from '../../src/store/cardSearch';

const createCard = (fields, ...memoTexts) => ({ fields, memos: memoTexts.map((text) => ({ text })) });

const kite = createCard({ fullName: 'Sarah Miller', company: 'Kite Labs', phone: '+1 (415) 555-0134' });
const yamada = createCard(
  { fullName: '山田 太郎', nameReading: 'ヤマダ タロウ', company: '株式会社アオバ', mobile: '+81 90-1234-5678' },
  'Flies a kite',
);
const kate = createCard({ fullName: 'Kate Kitt', email: 'kate@kitesurf.example' });
const cards = [kite, yamada, kate];

test('matches in memos and e-mail addresses are listed apart from matches in the searched fields', () => {
  const result = searchCards(cards, 'kite');
  expect(result.cards).toEqual([kite]);
  expect(result.otherMatches).toEqual([
    { card: yamada, kind: 'memo', text: 'Flies a kite' },
    { card: kate, kind: 'email', text: 'kate@kitesurf.example' },
  ]);
  expect(result.getMatchRanges('Kite Labs')).toEqual([[0, 4]]);
});

test.each([
  ['4155550', kite, '415) 555-0'],
  ['１２３４－５６', yamada, '1234-56'],
  ['090-1234', yamada, '+81 90-1234'],
])('the digits %s find a phone number whatever its separators', (query, card, expectedHighlight) => {
  const { otherMatches, getMatchRanges } = searchCards(cards, query);
  expect(otherMatches).toMatchObject([{ card, kind: 'phone' }]);
  const { text } = otherMatches[0];
  expect(text.slice(...getMatchRanges(text, 'phone')[0])).toBe(expectedHighlight);
});

test("fuse.js returns exactly the cards of the server's matcher, also for its operator characters", () => {
  const fragments = ['ki', 'te', 'sato', 'u', 'サトウ', '山田', 'É', ' ', '|', '"', "'", '!', '^', '$', '=', '\\'];
  const createText = (maxLength) =>
    fc.array(fc.constantFrom(...fragments), { maxLength }).map((parts) => parts.join(''));
  const cardsArbitrary = fc.array(fc.record({ fullName: createText(8), company: createText(8) }).map(createCard), {
    minLength: 20,
  });
  fc.assert(
    fc.property(cardsArbitrary, createText(4), (randomCards, fullQuery) => {
      // Each search reuses the matches of the one before it, so the query is typed and then deleted.
      const prefixes = [...fullQuery].map((_character, index) => fullQuery.slice(0, index + 1));
      for (const query of [...prefixes, ...prefixes.toReversed()]) {
        const terms = parseSearchQuery(query);
        const expectedCards = randomCards.filter(({ fields }) => matchesSearchQuery(createSearchText(fields), terms));
        expect(searchCards(randomCards, query).cards).toEqual(expectedCards);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('sorting uses readings, ignores a leading legal form and puts cards without the value last', () => {
  const abe = createCard({ fullName: '雨宮 花', nameReading: 'あめみや はな', company: 'カエデ商事' });
  expect(sortCards([...cards, abe], 'name')).toEqual([kate, kite, abe, yamada]);
  expect(sortCards([abe, ...cards], 'company')).toEqual([kite, yamada, abe, kate]);
});

test('the unchecked order puts doubtful, failed and duplicate cards first and is otherwise unchanged', () => {
  const checked = { status: 'ready', duplicateOfId: null, fieldStates: { fullName: { verification: 'verified' } } };
  const doubtful = { ...checked, fieldStates: { email: { verification: 'unverified' } } };
  const failed = { ...checked, status: 'failed' };
  const duplicate = { ...checked, duplicateOfId: 'earlier' };
  expect(sortCards([checked, doubtful, failed, duplicate], 'unchecked')).toEqual([
    doubtful,
    failed,
    duplicate,
    checked,
  ]);
});
