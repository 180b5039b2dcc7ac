import type { FieldKey } from '@deckle/shared';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { FieldDrafts, Suspect } from './drafts';
import { hasStreet, measureAddressEvidence } from './scoring/addressModel';
import { type SideContext } from './scoring/features';
import { isNotice, measureProse } from './scoring/textCues';
import { getDistance, getExtent, type Extent } from './text/geometry';
import { countMatches } from './text/scripts';
import { measureIllegibility, type Segment } from './text/segments';
import { hasTerm, startsWithTerm, tagText, type TaggedText } from './vocabulary/terms';

interface Leftover extends TaggedText {
  segment: Segment;
  extent: Extent;
  /** Long enough to be text, but not read. */
  isIllegible: boolean;
}

const MIN_ILLEGIBLE_SHARE = 0.2;
const MAX_NAME_WORD_COUNT = 4;
const MIN_TEXT_ASPECT_RATIO = 2.5;

function describeLeftover(segment: Segment): Leftover {
  const extent = getExtent(segment);
  const isLong = extent.end - extent.start > MIN_TEXT_ASPECT_RATIO * extent.textSize;
  return {
    ...tagText(segment.text),
    segment,
    extent,
    isIllegible: isLong && measureIllegibility(segment) > MIN_ILLEGIBLE_SHARE,
  };
}

function isProminent(leftover: Leftover, { medianTextSize }: SideContext): boolean {
  const isNameLike =
    /\p{L}{3}|\p{Lo}\s?\p{Lo}/u.test(leftover.text) &&
    !/\d{3}/.test(leftover.text) &&
    leftover.text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    measureProse(leftover) < 1 &&
    !isNotice(leftover);
  const isUnreadable =
    (leftover.isIllegible && !/\d{3}/.test(leftover.text)) || leftover.text.includes(UNREADABLE_CHARACTER);
  return (isNameLike || isUnreadable) && leftover.extent.textSize >= 0.95 * medianTextSize;
}

/** A shop's card names nobody, so body text is suspected only if the company is missing too or there is a title. */
function isPersonLike(leftover: Leftover, { company, title }: FieldDrafts, context: SideContext): boolean {
  if (!isProminent(leftover, context)) return false;
  if (!company || title || hasTerm(leftover, 'givenNames')) return true;
  return leftover.extent.textSize > 1.2 * context.medianTextSize && !hasTerm(leftover, 'businessWords', 'sloganWords');
}

function isLabeledAddress(leftover: Leftover, label: 'email' | 'website'): boolean {
  return startsWithTerm(leftover, label) && /\w\w\.\w/.test(leftover.text);
}

function isEmailLike(leftover: Leftover): boolean {
  return /\w@|@\S+\.\w|[^/w]\.\S+\.(?:com?|net|org)\b/.test(leftover.text) || isLabeledAddress(leftover, 'email');
}

function isUrlLike(leftover: Leftover): boolean {
  if (leftover.text.includes('@') || hasTerm(leftover, 'socialNetworks', 'linkServices')) return false;
  return /ww|htt|:\/\/|\w\.(?:com?|net|org)\b/i.test(leftover.text) || isLabeledAddress(leftover, 'website');
}

function isAddressLike(leftover: Leftover): boolean {
  return leftover.isIllegible || measureAddressEvidence(leftover) > (leftover.tokens.length > 4 ? 0 : 0.5);
}

function isNumberLike(leftover: Leftover, label: 'phone' | 'mobile'): boolean {
  const digitCount = countMatches(leftover.text, /[\d〇一二三四五六七八九]/g);
  if (hasTerm(leftover, 'fax')) return false;
  if (startsWithTerm(leftover, label)) return digitCount >= 3 && !hasStreet(leftover);
  return label === 'phone' && digitCount >= 7 && digitCount > leftover.text.length / 2 && !isNotice(leftover);
}

/** Returns the empty fields that other fields imply, such as the company whose logo was not detected as text. */
function listImpliedFields(
  { fullName, company, title, department, phone, mobile, fax }: FieldDrafts,
  { domainNames }: SideContext,
): Suspect[] {
  const conditions: [FieldKey, unknown][] = [
    ['fullName', !fullName && title],
    ['company', !company && (department ?? domainNames.length > 0)],
    ['phone', !phone && !mobile && fax],
  ];
  return conditions.filter(([, isImplied]) => isImplied).map(([fieldKey]) => ({ fieldKey }));
}

/** Returns the unassigned text that resembles a field without a value, largest first. */
export function findMissedFields(segments: Segment[], drafts: FieldDrafts, context: SideContext): Suspect[] {
  const isBesideName = (extent: Extent): boolean =>
    drafts.fullName !== undefined && getDistance(extent, getExtent(drafts.fullName.segment)) < 2;
  const isInOtherScript = ({ text }: Leftover): boolean =>
    context.language === 'other' && text.includes(UNREADABLE_CHARACTER);
  const tests: [FieldKey, (leftover: Leftover) => boolean][] = [
    ['email', isEmailLike],
    ['website', isUrlLike],
    ['mobile', (leftover) => isNumberLike(leftover, 'mobile')],
    ['phone', (leftover) => isNumberLike(leftover, 'phone')],
    ['fullName', (leftover) => isPersonLike(leftover, drafts, context)],
    ['company', (leftover) => isProminent(leftover, context)],
    ['address', (leftover) => isInOtherScript(leftover) && /\d/.test(leftover.text)],
    ['title', (leftover) => isInOtherScript(leftover) || (leftover.isIllegible && isBesideName(leftover.extent))],
    ['department', isInOtherScript],
    ['address', isAddressLike],
  ];
  const leftovers = segments
    .map(describeLeftover)
    .sort((first, second) => second.extent.textSize - first.extent.textSize);
  const suspects = tests
    .filter(([fieldKey]) => !drafts[fieldKey])
    .flatMap(([fieldKey, isSuspect]) => leftovers.filter(isSuspect).map(({ segment }) => ({ fieldKey, segment })));
  return [...suspects, ...listImpliedFields(drafts, context)];
}
