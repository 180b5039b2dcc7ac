import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Opens the share sheet. The file outlives the call, since Android's receiving app may read it afterwards. */
export async function shareFile({ name, mediaType, content }: SharedFile): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
