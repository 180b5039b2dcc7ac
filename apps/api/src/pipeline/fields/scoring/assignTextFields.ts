import { getDomainWithoutSuffix, getHostname } from 'tldts';
import { isFreeMailDomain } from '../../../lib/freeMailDomains';
import type { AssignedTexts, Suspect } from '../drafts';
import { formatValue } from '../fieldValues';
import type { CardLocale } from '../locale';
import { getExtent, getMedian } from '../text/geometry';
import { hasCjk } from '../text/scripts';
import { joinSegments, sliceSegment, type Segment } from '../text/segments';
import { getCoverage, hasTerm, tagText } from '../vocabulary/terms';
import { listCandidates, type Candidate } from './candidates';
import { TEXT_FIELD_KEYS, type SideContext } from './features';
import { FIELD_MODELS, getMarginals, scoreCandidate, searchHypotheses } from './jointSearch';

/** An empty field is reported as possibly missed when the other hypotheses give it at least this probability. */
const MIN_SUSPECT_PROBABILITY = 0.04;
/** A card without a person is mostly advertising copy, any line of which could pass for a field. */
const MIN_SUSPECT_PROBABILITY_WITHOUT_NAME = 0.3;

export function createSideContext(rows: Segment[], contacts: AssignedTexts, locale: CardLocale): SideContext {
  const { email, website } = contacts;
  const [mailbox, emailDomain] = formatValue('email', email?.segment.text ?? '').split('@');
  const textSizes = rows.filter(({ text }) => text.length > 2).map((row) => getExtent(row).textSize);
  const isLoneHeadline = textSizes.length === 1 && Object.keys(contacts).length === 0;
  return {
    ...locale,
    mailboxes: mailbox && getCoverage(tagText(mailbox), 'genericMailboxes') < 1 ? [mailbox] : [],
    domainNames: [emailDomain, website && getHostname(formatValue('website', website.segment.text))].flatMap(
      (hostname) => (hostname && !isFreeMailDomain(hostname) ? (getDomainWithoutSuffix(hostname) ?? []) : []),
    ),
    hasTitleWord: rows.some(({ text }) => hasTerm(tagText(text), 'titles')),
    cjkText: tagText(
      rows
        .map(({ text }) => text)
        .filter(hasCjk)
        .join('\n'),
    ),
    medianTextSize: Math.max(1, getMedian(textSizes) / (isLoneHeadline ? 2 : 1)),
    maxTextSize: Math.max(1, ...textSizes),
  };
}

function includeLabel({ phrases: [first], segment }: Candidate): Segment {
  if (!first?.opening.label) return segment;
  return joinSegments([sliceSegment(first.row, first.opening.start, first.opening.end), segment], '');
}

/** Assigns the fields that have no pattern: name, company, title, department, address and the readings. */
export function assignTextFields(rows: Segment[], context: SideContext): { texts: AssignedTexts; suspects: Suspect[] } {
  const hypotheses = searchHypotheses(listCandidates(rows), context);
  const texts: AssignedTexts = {};
  const suspects: Suspect[] = [];
  const minSuspectProbability = hypotheses[0]?.selection.fullName
    ? MIN_SUSPECT_PROBABILITY
    : MIN_SUSPECT_PROBABILITY_WITHOUT_NAME;
  for (const fieldKey of TEXT_FIELD_KEYS) {
    const chosen = hypotheses[0]?.selection[fieldKey];
    const marginals = getMarginals(hypotheses, fieldKey);
    const assignmentProbability = marginals.get(chosen) ?? 0;
    if (chosen) {
      texts[fieldKey] = {
        segment: chosen.segment,
        labeledSegment: includeLabel(chosen),
        assignmentProbability,
        score: scoreCandidate(FIELD_MODELS[fieldKey], chosen, context),
      };
    } else if (1 - assignmentProbability >= minSuspectProbability) {
      suspects.push(
        ...[...marginals.keys()].flatMap((candidate) => (candidate ? { fieldKey, segment: candidate.segment } : [])),
      );
    }
  }
  return { texts, suspects };
}
