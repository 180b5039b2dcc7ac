import { applyCardEdit, createCardContent, hasNameOrCompany, mapFieldKeys } from '@deckle/shared';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCard } from '../../src/models/storedCard';
import { applyLinks } from '../../src/services/linking/applyLinks';
import { linkCard, MAX_LINKED_HISTORY_PER_FIELD } from '../../src/services/linking/linkCard';
import { canLink, isSharedAddress } from '../../src/services/linking/linkRules';

const NOW = new Date(0);

function createCard(fields) {
  return buildCard(NOW, { ...createCardContent(fields, 'ocr'), bookId: 'book', ownerId: 'viewer' });
}

function createProfile(fields) {
  return { userId: 'member', fields, linkAddress: fields.email };
}

test('role and company mailboxes are shared, and personal ones are not', () => {
  for (const mailbox of ['info', 'info2', 'sales-jp', 'tokyo.office', 'kontakt', 'eigyo', 'kite', 'hello+cards'])
    assert.ok(isSharedAddress(`${mailbox}@kite.example`), mailbox);
  for (const mailbox of ['sarah', 's.miller', 'rosales', 'ismail', 'sarah+info'])
    assert.ok(!isSharedAddress(`${mailbox}@kite.example`), mailbox);
});

test('a shared address links under any spelling of the name, and under no other name', () => {
  const email = 'info@kite.example';
  const cases = [
    [{ fullName: 'José Núñez' }, ['JOSE NUNEZ', 'Núñez, José', 'Dr. José A. Núñez', undefined], ['Ana Núñez', 'José']],
    [{ fullName: '山田 太郎', nameReading: 'Taro Yamada' }, ['山田太郎', '山 田 太 郎', 'YAMADA Taro'], ['山田 花子']],
    [{ company: 'Kite' }, [undefined], ['Ana Núñez']],
  ];
  for (const [profileFields, sameNames, otherNames] of cases) {
    const profile = createProfile({ ...profileFields, email });
    const linkedNames = [...sameNames, ...otherNames].filter((fullName) =>
      canLink(createCard({ email, ...(fullName && { fullName }) }), profile),
    );
    assert.deepEqual(linkedNames, sameNames);
  }
});

test('a shared address waits for a name that OCR probably missed', () => {
  const card = createCard({ company: 'Kite', email: 'info@kite.example' });
  card.fieldStates.fullName = { source: 'ocr', verification: 'pending' };
  assert.equal(canLink(card, createProfile({ fullName: 'Ana Núñez', email: 'info@kite.example' })), false);
});

test('a write that changes neither address nor name needs no query', async () => {
  const previous = createCard({ fullName: 'Ana Núñez', email: 'info@kite.example' });
  const next = applyCardEdit(previous, { fields: { title: 'Director' } });
  assert.deepEqual(await applyLinks({ db: null }, [{ previous, next }]), [next]);
});

test('after any sequence of profiles, the card shows the last one and has lost no scanned value', () => {
  const fieldsArbitrary = fc
    .record(
      mapFieldKeys(() => fc.constantFrom('a', 'b', 'c')),
      { requiredKeys: ['email'], noNullPrototype: true },
    )
    .filter(hasNameOrCompany);
  const property = fc.property(
    fieldsArbitrary,
    fc.array(fieldsArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
    (scannedFields, versions) => {
      const card = versions.reduce(
        (previous, fields) => linkCard(previous, createProfile(fields), NOW),
        createCard(scannedFields),
      );
      const untouchedEntries = Object.entries(scannedFields).filter(([fieldKey]) =>
        versions.every((fields) => !fields[fieldKey]),
      );
      assert.deepEqual(card.fields, { ...Object.fromEntries(untouchedEntries), ...versions.at(-1) });
      for (const [fieldKey, value] of Object.entries(scannedFields)) {
        const pastValues = card.history.filter((entry) => entry.fieldKey === fieldKey).map((entry) => entry.value);
        assert.ok([card.fields[fieldKey], ...pastValues].includes(value));
        assert.ok(pastValues.length <= MAX_LINKED_HISTORY_PER_FIELD);
      }
      assert.equal(linkCard(card, createProfile(versions.at(-1)), NOW), card);
    },
  );
  fc.assert(property, { seed: 7 });
});

test('a card keeps a name when the viewer cleared it and the member then clears the company', () => {
  const fields = { fullName: 'Ana Núñez', email: 'ana@kite.example' };
  const card = linkCard(createCard(fields), createProfile({ ...fields, company: 'Kite' }), NOW);
  const next = linkCard(applyCardEdit(card, { fields: { fullName: null } }), createProfile(fields), NOW);
  assert.deepEqual([next.status, next.fields], ['ready', fields]);
});
