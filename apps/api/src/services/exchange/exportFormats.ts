import { createVCard, VCARD_MEDIA_TYPE, type ExportFormat } from '@deckle/shared';
import { createJsonEntry, writeArchive } from '../../formats/archiveWriter';
import { writeCsv, writeGoogleCsv } from '../../formats/csvWriter';
import { joinMemos } from '../../formats/exportColumns';
import { writeXlsx } from '../../formats/xlsxWriter';
import { getExpertProfile } from '../../models/expertProfiles';
import type { StoredExport } from '../../models/exportJobs';
import { getProfile } from '../../models/profileCards';
import { getUserView } from '../accounts/userView';
import type { ServiceContext } from '../context';
import { readImageEntries, type ExportedCard } from './exportedCards';

interface FormatDefinition {
  fileNameStem: string;
  extension: string;
  mediaType: string;
  writeFile(cards: ExportedCard[], exportJob: StoredExport, context: ServiceContext): Buffer | Promise<Buffer>;
}

function writeVCards(cards: ExportedCard[]): Buffer {
  return Buffer.from(
    cards
      .map((card) =>
        createVCard({ uid: card.id, fields: card.fields, unassignedText: card.unassignedText, note: joinMemos(card) }),
      )
      .join(''),
  );
}

async function writeAccountArchive(
  cards: ExportedCard[],
  { userId, language }: StoredExport,
  context: ServiceContext,
): Promise<Buffer> {
  const { fields, isPublic, allowLinking, photo } = await getProfile(context, userId);
  return writeArchive([
    createJsonEntry('account.json', {
      user: await getUserView(context, userId),
      profileCard: { fields, isPublic, allowLinking },
      expertProfile: await getExpertProfile(context, userId),
    }),
    createJsonEntry(
      'cards.json',
      cards.map((card) => ({ ...card, images: card.images.map(({ name }) => name) })),
    ),
    { name: 'cards.csv', bytes: writeCsv(cards, language) },
    ...(await readImageEntries(context, { 'my-card': photo?.path })),
    ...cards.flatMap(({ images }) => images),
  ]);
}

export const EXPORT_FORMATS: Record<ExportFormat, FormatDefinition> = {
  xlsx: {
    fileNameStem: 'deckle-cards',
    extension: 'xlsx',
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    writeFile: (cards, { language }) => writeXlsx(cards, language),
  },
  csv: {
    fileNameStem: 'deckle-cards',
    extension: 'csv',
    mediaType: 'text/csv',
    writeFile: (cards, { language }) => writeCsv(cards, language),
  },
  'google-csv': {
    fileNameStem: 'deckle-google-contacts',
    extension: 'csv',
    mediaType: 'text/csv',
    writeFile: (cards, { language }) => writeGoogleCsv(cards, language),
  },
  vcf: { fileNameStem: 'deckle-cards', extension: 'vcf', mediaType: VCARD_MEDIA_TYPE, writeFile: writeVCards },
  zip: {
    fileNameStem: 'deckle-account',
    extension: 'zip',
    mediaType: 'application/zip',
    writeFile: writeAccountArchive,
  },
};
