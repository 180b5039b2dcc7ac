import { createVCard, createVCardFileName, VCARD_MEDIA_TYPE, type CardSnapshot } from '@deckle/shared';
import { shareFile } from './fileSharing';

export function shareVCard({ id, fields }: CardSnapshot): Promise<void> {
  return shareFile({
    name: createVCardFileName(fields),
    mediaType: VCARD_MEDIA_TYPE,
    content: createVCard({ uid: id, fields }),
  });
}
