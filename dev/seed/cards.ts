import type { CardFields } from '@deckle/shared';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { findCards } from '../../apps/api/src/models/cards';
import { addBookMember } from '../../apps/api/src/services/books/bookMembers';
import { createSharedBook } from '../../apps/api/src/services/books/sharedBooks';
import { createCard } from '../../apps/api/src/services/cards/cardCreation';
import { uploadPhoto } from '../../apps/api/src/services/cards/photoUploads';
import type { ServiceContext } from '../../apps/api/src/services/context';
import { createMemo } from '../../apps/api/src/services/memos';
import { CARD_FIXTURE_DIRECTORY } from '../paths';
import type { SeededMembers } from './accounts';

const SCANNED_FIXTURES = ['german-desk', 'japanese-desk', 'english-dark'];

const PERSONAL_CARD: CardFields = {
  fullName: 'Priya Raman',
  company: 'Kite Labs',
  department: 'Product',
  title: 'Head of Product',
  mobile: '+44 7700 900412',
  email: 'priya@kitelabs.example',
  website: 'https://kitelabs.example',
};

const SHARED_CARDS: CardFields[] = [
  {
    fullName: 'Lucía Ferrer',
    company: 'Puerto Norte Logística',
    title: 'Purchasing Director',
    phone: '+34 910 555 014',
    email: 'lucia@puertonorte.example',
  },
  {
    fullName: '山田 太郎',
    nameReading: 'ヤマダ タロウ',
    company: '株式会社みなと物産',
    department: '海外営業部',
    title: '部長',
    phone: '03-5550-0134',
  },
];

async function scanFixture(context: ServiceContext, userId: string, name: string): Promise<string> {
  const { id: cardId } = await createCard(context, userId, { imageSides: ['front'] });
  await uploadPhoto(context, userId, {
    cardId,
    side: 'front',
    bytes: await readFile(join(CARD_FIXTURE_DIRECTORY, 'images', `${name}.jpg`)),
  });
  return cardId;
}

/** The scanned cards go through the running worker. */
export async function seedCards(context: ServiceContext, { maya, ben }: SeededMembers): Promise<void> {
  const book = await createSharedBook(context, maya, 'Sales');
  await addBookMember(context, maya, book.id, ben);
  for (const fields of SHARED_CARDS) {
    const card = await createCard(context, ben, { bookId: book.id, fields });
    await createMemo(context, ben, { cardId: card.id, text: 'Met at the logistics expo. Send the price list.' });
  }
  const card = await createCard(context, maya, { fields: PERSONAL_CARD });
  await createMemo(context, maya, { cardId: card.id, text: 'Wants a demo in March.' });
  const cardIds = await Promise.all(SCANNED_FIXTURES.map((name) => scanFixture(context, maya, name)));
  while ((await findCards(context, cardIds)).some(({ status }) => status === 'processing')) await setTimeout(200);
}
