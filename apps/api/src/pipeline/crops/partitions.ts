import type { FieldKey } from '@deckle/shared';
import { findMailboxCut, findNameCut, findNumberCut } from './cutOffsets';
import { findSpelledRanges, type NameSpelling } from './nameSpellings';
import type { Partition, PartitionRange, ReviewCandidate } from './types';

const EMBEDDED_EMAIL_ADDRESS = /\S+@\S+/g;
/** Ten digits are more than a postal code has. */
const EMBEDDED_PHONE_NUMBER = /\d(?:[ ().-]{0,2}\d){9,}/g;
/** Outside a local part, a Latin match this short is a coincidence unless the other part of the name is there too. */
const SHORT_LATIN_WORD = /^[a-z]{1,2}$/i;

const WHOLE_FIELD_PARTITIONS: Partial<Record<FieldKey, Partition>> = { title: 1, department: 2 };

function fillPartition(text: string, partition: Partition): Partition[] {
  return Array<Partition>(text.length).fill(partition);
}

function partitionHalves(text: string, findCut: (text: string) => number): Partition[] {
  return fillPartition(text, 1).fill(2, findCut(text));
}

/** Text around the spelled parts goes with the preceding part or, if only one part is spelled, to the other partition. */
function partitionSpelledName(text: string, ranges: PartitionRange[]): Partition[] | undefined {
  const [firstRange] = ranges;
  if (!firstRange) return undefined;
  const hasBothParts = ranges.some(({ partition }) => partition !== firstRange.partition);
  const otherPartition = firstRange.partition === 1 ? 2 : 1;
  const partitions = fillPartition(text, hasBothParts ? firstRange.partition : otherPartition);
  for (const { start, end, partition } of ranges) partitions.fill(partition, start, hasBothParts ? undefined : end);
  return partitions;
}

function overlayNameSpellings(partitions: Partition[], text: string, ranges: PartitionRange[]): Partition[] {
  for (const { start, end, partition } of ranges) {
    const hasOtherPart = ranges.some((range) => range.partition !== partition);
    if (hasOtherPart || !SHORT_LATIN_WORD.test(text.slice(start, end))) partitions.fill(partition, start, end);
  }
  return partitions;
}

function partitionDomain(text: string, spellings: NameSpelling[]): Partition[] {
  return overlayNameSpellings(fillPartition(text, 3), text, findSpelledRanges(text, spellings, 'compound'));
}

/** Returns the local part of an e-mail address, or all of it if OCR missed the at sign. */
export function getMailbox(address: string): string {
  return address.replace(/@.*/s, '');
}

function partitionEmailAddress(address: string, spellings: NameSpelling[]): Partition[] {
  const mailbox = getMailbox(address);
  return [
    ...(partitionSpelledName(mailbox, findSpelledRanges(mailbox, spellings, 'compound')) ??
      partitionHalves(mailbox, findMailboxCut)),
    ...partitionDomain(address.slice(mailbox.length), spellings),
  ];
}

/** Free text can hold the name, and a line that OCR joined wrongly can hold a number or an e-mail address. */
function partitionFreeText(partitions: Partition[], text: string, spellings: NameSpelling[]): Partition[] {
  const compoundRanges = findSpelledRanges(text, spellings, 'compound');
  const hasBothParts = new Set(compoundRanges.map(({ partition }) => partition)).size > 1;
  overlayNameSpellings(partitions, text, hasBothParts ? compoundRanges : findSpelledRanges(text, spellings, 'words'));
  for (const { 0: number, index } of text.matchAll(EMBEDDED_PHONE_NUMBER))
    partitions.splice(index, number.length, ...partitionHalves(number, findNumberCut));
  for (const { 0: address, index } of text.matchAll(EMBEDDED_EMAIL_ADDRESS))
    partitions.splice(index, address.length, ...partitionEmailAddress(address, spellings));
  return partitions;
}

/** Returns the partition of each UTF-16 code unit of `text`. */
export function assignPartitions(
  { fieldKey, text, isUnassigned }: Pick<ReviewCandidate, 'fieldKey' | 'text' | 'isUnassigned'>,
  spellings: NameSpelling[],
): Partition[] {
  switch (fieldKey) {
    case 'fullName':
      return partitionHalves(text, findNameCut);
    case 'phone':
    case 'mobile':
    case 'fax':
      return partitionHalves(text, findNumberCut);
    case 'email':
      return partitionEmailAddress(text, spellings);
    case 'website':
      if (!isUnassigned) return partitionDomain(text, spellings);
  }
  const partitions =
    isUnassigned || fieldKey === 'nameReading'
      ? partitionHalves(text, findNameCut)
      : fillPartition(text, WHOLE_FIELD_PARTITIONS[fieldKey] ?? 3);
  return partitionFreeText(partitions, text, spellings);
}
