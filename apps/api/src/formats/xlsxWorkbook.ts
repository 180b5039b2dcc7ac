import { posix } from 'node:path';
import { getFormatFromId } from 'numfmt';
import { MAX_ENTRY_COUNT, type XlsxPackage, type XmlAttributes, type XmlVisitor } from './xlsxPackage';

/** What the cells of a workbook refer to. */
export interface Workbook {
  visibleSheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** By style index. */
  numberFormats: string[];
}

/** Collects the text runs of a shared or inline string. */
export class RichTextCollector implements XmlVisitor {
  private text = '';
  /** Japanese Excel stores the typed reading of kanji in `rPh` elements, which are not part of the cell's text. */
  private isInPhoneticRun = false;

  onOpen(name: string): void {
    if (name === 'rPh') this.isInPhoneticRun = true;
  }

  onClose(name: string, text: string): void {
    if (name === 'rPh') this.isInPhoneticRun = false;
    if (name === 't' && !this.isInPhoneticRun) this.text += text;
  }

  takeText(): string {
    const text = unescapeCellText(this.text);
    this.text = '';
    return text;
  }
}

/** Decodes SpreadsheetML's `_xHHHH_` escapes. */
export function unescapeCellText(text: string): string {
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

async function listElements(xlsx: XlsxPackage, path: string, elementName: string): Promise<XmlAttributes[]> {
  const elements: XmlAttributes[] = [];
  await xlsx.visitPart(path, {
    onOpen(name, attributes) {
      if (name === elementName) elements.push(attributes);
      if (elements.length > MAX_ENTRY_COUNT) throw new Error(`${path} refers to more than ${MAX_ENTRY_COUNT} parts`);
    },
  });
  return elements;
}

async function readSharedStrings(xlsx: XlsxPackage, path: string): Promise<string[]> {
  const strings: string[] = [];
  const richText = new RichTextCollector();
  await xlsx.visitPart(path, {
    onOpen: (name) => richText.onOpen(name),
    onClose: (name, text) => (name === 'si' ? strings.push(richText.takeText()) : richText.onClose(name, text)),
  });
  return strings;
}

async function readNumberFormats(xlsx: XlsxPackage, path: string): Promise<string[]> {
  const customFormats = new Map<string, string | undefined>();
  const numberFormats: string[] = [];
  let isInCellStyles = false;
  await xlsx.visitPart(path, {
    onOpen(name, { numFmtId = '0', formatCode }) {
      if (name === 'numFmt') customFormats.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) {
        numberFormats.push(customFormats.get(numFmtId) ?? getFormatFromId(Number(numFmtId)) ?? 'General');
      }
    },
  });
  return numberFormats;
}

export async function readWorkbook(xlsx: XlsxPackage): Promise<Workbook> {
  const relationships = await listElements(xlsx, '/xl/_rels/workbook.xml.rels', 'Relationship');
  const findPartPath = (predicate: (relationship: XmlAttributes) => unknown): string => {
    const target = relationships.find(predicate)?.Target;
    return target ? posix.resolve('/xl', target) : '';
  };
  const sheets = await listElements(xlsx, '/xl/workbook.xml', 'sheet');
  const stringsPath = findPartPath(({ Type }) => Type?.endsWith('/sharedStrings'));
  const stylesPath = findPartPath(({ Type }) => Type?.endsWith('/styles'));
  return {
    visibleSheets: sheets
      .filter(({ state = 'visible' }) => state === 'visible')
      .map((sheet) => ({ name: sheet.name ?? '', path: findPartPath(({ Id }) => Id === sheet['r:id']) })),
    sharedStrings: stringsPath ? await readSharedStrings(xlsx, stringsPath) : [],
    numberFormats: stylesPath ? await readNumberFormats(xlsx, stylesPath) : [],
  };
}
