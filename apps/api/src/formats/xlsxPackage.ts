import { exchangeErrors } from '@deckle/shared';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry } from 'yauzl';
import { ApiError } from '../lib/apiError';

export const MAX_ENTRY_COUNT = 5000;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
/** Worksheets deflate about 10 to 1. A larger package that exceeds this ratio is a ZIP bomb. */
const MAX_COMPRESSION_RATIO = 100;
const RATIO_EXEMPT_BYTES = 2 ** 20;

export type XmlAttributes = Partial<Record<string, string>>;

/** Receives element names without their namespace prefix. `text` is the content of an element without children. */
export interface XmlVisitor {
  onOpen?(name: string, attributes: XmlAttributes): void;
  onClose?(name: string, text: string): void;
}

export interface XlsxPackage {
  /** Streams the XML part at `path` through `visitor`. Rejects if it is missing, malformed or already read. */
  visitPart(path: string, visitor: XmlVisitor): Promise<void>;
}

function createXmlParser(visitor: XmlVisitor): SaxesParser {
  const parser = new SaxesParser();
  const getLocalName = (name: string): string => name.slice(name.indexOf(':') + 1);
  let text = '';
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    visitor.onOpen?.(getLocalName(name), attributes);
  });
  parser.on('closetag', ({ name }) => visitor.onClose?.(getLocalName(name), text));
  return parser;
}

/** Opens a workbook after checking the sizes that its ZIP directory declares, which yauzl enforces on inflation. */
export async function openXlsxPackage(bytes: Buffer): Promise<XlsxPackage> {
  const maxBytes = Math.min(MAX_UNPACKED_BYTES, RATIO_EXEMPT_BYTES + bytes.length * MAX_COMPRESSION_RATIO);
  const zipFile = await fromBufferPromise(bytes);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw new ApiError(exchangeErrors.import_workbook_too_large);
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entries.set(`/${entry.fileName}`, entry);
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > maxBytes) throw new ApiError(exchangeErrors.import_workbook_too_large);
  }
  return {
    async visitPart(path, visitor) {
      const entry = entries.get(path);
      if (!entry) throw new Error(`The package has no unread part ${path}`);
      entries.delete(path);
      const parser = createXmlParser(visitor);
      const stream = await zipFile.openReadStreamPromise(entry);
      for await (const chunk of stream.setEncoding('utf8')) parser.write(chunk);
      parser.close();
    },
  };
}
