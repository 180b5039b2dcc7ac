import { FIELD_KEYS, joinPersonName } from '@deckle/shared';
import { joinAddress } from './address';
import { ADDRESS_ROLES, classifyHeader, type Column, type ColumnRole } from './columns';
import { assembleContact, classifyPhoneLabel, type ContactValue, type ParsedContact } from './contact';

type Cell = Column & { text: string };

const DIRECT_ROLES = new Set<ColumnRole>([...FIELD_KEYS, 'note', 'unassigned']);
/** What Outlook and Google Contacts write for a value that was never set. */
const PLACEHOLDER_VALUE = /^(?:0\/0\/00|Unspecified|Normal|False|\* ?my ?Contacts)$/i;
const PLACEHOLDER_HEADER = /^(?:Anniversary|Birthday|Gender|Priority|Private|Sensitivity|Labels|Group Membership)$/i;

function isDirectRole(role: ColumnRole): role is ContactValue['target'] {
  return DIRECT_ROLES.has(role);
}

function findText(cells: Cell[], role: ColumnRole): string | undefined {
  return cells.find((cell) => cell.role === role)?.text;
}

/** Replaces the role and header of a Google Contacts value with those that its label column states. */
function applyLabel(cell: Cell, cells: Cell[]): Cell {
  const label = cell.group && cells.find(({ group, role }) => group === cell.group && role === 'label')?.text;
  if (!label) return cell;
  const header = label.replace(/^\* ?/, '');
  if (cell.role === 'phone') return { ...cell, header, role: classifyPhoneLabel(label) };
  return { ...cell, header, role: cell.role === 'unknown' ? classifyHeader(label).role : cell.role };
}

function readName(cells: Cell[]): string {
  const fullNameCell = cells.find(({ role }) => role === 'fullName');
  const fullName = fullNameCell?.text;
  const familyName = findText(cells, 'familyName');
  const givenName = findText(cells, 'givenName');
  // Beside a column for one part, "Name" may hold the other part.
  const isPartial =
    !fullNameCell?.group && !familyName !== !givenName && !fullName?.includes(familyName ?? givenName ?? '');
  if (fullName && !isPartial) return fullName;
  return joinPersonName({
    familyName: familyName ?? fullName,
    givenName: givenName ?? fullName,
    middleName: findText(cells, 'middleName'),
    prefix: findText(cells, 'prefix'),
    suffix: findText(cells, 'suffix'),
  });
}

/** Joins the cells of one address. Parts that its full address already contains are not repeated. */
function readAddress(cells: Cell[]): string {
  const fullAddress = findText(cells, 'address');
  const otherCells = cells.filter(({ text }) => text !== fullAddress);
  const missingCells = otherCells.filter(({ text }) => !fullAddress?.includes(text));
  // One match in Latin letters may be a street that is named after its city, as in "12 London Road".
  const isCoincidence = otherCells.length - missingCells.length === 1 && !/\p{Script=Han}/u.test(fullAddress ?? '');
  const parts = isCoincidence ? otherCells : missingCells;
  const streetParts = parts.filter(({ role }) => role === 'address' || role === 'street');
  return joinAddress({
    streetLines: [fullAddress, ...streetParts.map(({ text }) => text)],
    city: findText(parts, 'city'),
    region: findText(parts, 'region'),
    postalCode: findText(parts, 'postalCode'),
    country: findText(parts, 'country'),
  });
}

function readAddressValues(cells: Cell[]): ContactValue[] {
  const addressCells = cells.filter(({ role }) => ADDRESS_ROLES.includes(role));
  return [...new Set(addressCells.map(({ group }) => group))].map((group) => ({
    target: 'address',
    text: readAddress(addressCells.filter((cell) => cell.group === group)),
  }));
}

function readCellValue({ role, text, header }: Cell, fullName: string): ContactValue | undefined {
  if (role === 'unknown') {
    const isPlaceholder = PLACEHOLDER_VALUE.test(text) && PLACEHOLDER_HEADER.test(header);
    return isPlaceholder ? undefined : { target: 'unassigned', text, label: header };
  }
  if (!isDirectRole(role) || role === 'address' || (role === 'fullName' && fullName.includes(text))) return undefined;
  return { target: role, text, label: role === 'unassigned' ? undefined : header };
}

function listFilledCells(columns: Column[], texts: string[]): Cell[] {
  const cells: Cell[] = [];
  for (const { index, header, role, group } of columns) {
    const text = texts[index]?.trim();
    if (text) cells.push({ index, header, role, group, text });
  }
  const labelledCells = cells.map((cell) => applyLabel(cell, cells));
  const isHomeCell = ({ header }: Cell): boolean => /^(?:home\b(?! ?page)|自宅)/i.test(header);
  return [...labelledCells.filter((cell) => !isHomeCell(cell)), ...labelledCells.filter(isHomeCell)];
}

/** Maps the cell `texts` of one spreadsheet row to a card's fields. A work value is preferred to a home value. */
export function readRowContact(columns: Column[], texts: string[]): ParsedContact {
  const cells = listFilledCells(columns, texts);
  const fullName = readName(cells);
  const readingParts = { familyName: findText(cells, 'familyReading'), givenName: findText(cells, 'givenReading') };
  return assembleContact([
    { target: 'fullName', text: fullName },
    { target: 'nameReading', text: findText(cells, 'nameReading') ? '' : joinPersonName(readingParts, fullName) },
    ...readAddressValues(cells),
    ...cells.map((cell) => readCellValue(cell, fullName)).filter((value) => value !== undefined),
    { target: 'unassigned', text: texts.slice(columns.length).join('\n') },
  ]);
}
