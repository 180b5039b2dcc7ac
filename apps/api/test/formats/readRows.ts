import { readContactFile } from '../../src/formats/contactFile';

export async function readRows(content: string | Buffer, encoding = 'utf-8') {
  return [...(await readContactFile(Buffer.from(content), encoding))];
}

export async function readContacts(content: string | Buffer, encoding?: string) {
  return (await readRows(content, encoding)).flatMap((row) => ('contact' in row ? [row.contact] : []));
}

export async function readFields(content: string | Buffer, encoding?: string) {
  return (await readContacts(content, encoding)).map(({ fields }) => fields);
}

/** Returns each row's number with its fault, or with its contact's name. */
export async function summarizeRows(content: string | Buffer) {
  return (await readRows(content)).map((row) => [row.row, 'fault' in row ? row.fault : row.contact.fields.fullName]);
}
