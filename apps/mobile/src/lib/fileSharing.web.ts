import type { SharedFile } from './fileSharing';

/** Safari cancels a download whose object URL is revoked before it has started. */
const REVOCATION_DELAY_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mediaType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOCATION_DELAY_MS);
}

/** The web app keeps no copy of a download. */
export function deleteSharedFiles(): void {}
