import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  file: Blob;
}

/** Returns `undefined` if the user cancels. Any type is offered, as providers label CSV and vCard inconsistently. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset && { name: asset.name, file: asset.file ?? new File(asset.uri) };
}
