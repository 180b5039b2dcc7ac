import { ADDRESS_MODEL } from './addressModel';
import { hasOverlap, type Candidate } from './candidates';
import { COMPANY_MODEL, COMPANY_READING_MODEL } from './companyModel';
import {
  COMMON_FEATURES,
  sumFeatures,
  TEXT_FIELD_KEYS,
  type Features,
  type FieldModel,
  type Selection,
  type SideContext,
  type TextFieldKey,
} from './features';
import { NAME_MODEL, NAME_READING_MODEL } from './nameModel';
import { DEPARTMENT_MODEL, TITLE_MODEL } from './roleModels';

/** One way to assign candidates to fields, no two of which share text. */
export interface Hypothesis {
  selection: Selection;
  score: number;
}

export const FIELD_MODELS: Record<TextFieldKey, FieldModel> = {
  address: ADDRESS_MODEL,
  fullName: NAME_MODEL,
  nameReading: NAME_READING_MODEL,
  company: COMPANY_MODEL,
  companyReading: COMPANY_READING_MODEL,
  title: TITLE_MODEL,
  department: DEPARTMENT_MODEL,
};

const CANDIDATES_PER_FIELD = 8;
const MIN_CANDIDATE_SCORE = -7;
const BEAM_WIDTH = 60;
const MAX_SCORE_DEFICIT = 14;

const COMMON_RELATIONS: Features<Selection> = {
  // Both neighbours paid for the cut between them, although a cut that leaves no text over is the likelier kind.
  sharesCut: [
    13,
    ({ phrases }, selection) => {
      const cuts = phrases.flatMap(({ opening, closing }) => [opening, closing]).filter(({ cohesion }) => cohesion > 0);
      if (cuts.length === 0) return 0;
      const otherPhrases = Object.values(selection).flatMap((other) => other.phrases);
      return cuts
        .filter((cut) => otherPhrases.some(({ opening, closing }) => opening === cut || closing === cut))
        .reduce((sum, { cohesion }) => sum + Math.min(cohesion, 0.6), 0);
    },
  ],
};

interface Option {
  candidate: Candidate;
  score: number;
}

/** Returns the best `items` in order, without those that are too far behind to affect a probability. */
function selectBest<Item extends { score: number }>(items: Item[], maxCount: number): Item[] {
  const best = items.sort((first, second) => second.score - first.score).slice(0, maxCount);
  return best.filter(({ score }) => score > (best[0]?.score ?? 0) - MAX_SCORE_DEFICIT);
}

export function scoreCandidate(model: FieldModel, candidate: Candidate, context: SideContext): number {
  return model.bias + sumFeatures(model.features, candidate, context);
}

function rankOptions(options: Option[], model: FieldModel, context: SideContext): Option[] {
  const scoredOptions = options
    .filter(({ candidate }) => model.isEligible(candidate, context))
    .map(({ candidate, score }) => ({
      candidate,
      score: score + scoreCandidate(model, candidate, context),
    }));
  return selectBest(scoredOptions, CANDIDATES_PER_FIELD).filter(({ score }) => score > MIN_CANDIDATE_SCORE);
}

function extendHypothesis({ selection, score }: Hypothesis, fieldKey: TextFieldKey, options: Option[]): Hypothesis[] {
  const selectedCandidates = Object.values(selection);
  return options
    .filter(({ candidate }) => !selectedCandidates.some((other) => hasOverlap(candidate, other)))
    .map(({ candidate, score: candidateScore }) => ({
      selection: { ...selection, [fieldKey]: candidate },
      score:
        score +
        candidateScore +
        sumFeatures(COMMON_RELATIONS, candidate, selection) +
        sumFeatures(FIELD_MODELS[fieldKey].relations, candidate, selection),
    }));
}

/** Beam search for the assignments with the highest total score. Returns at least one, best first. */
export function searchHypotheses(candidates: Candidate[], context: SideContext): Hypothesis[] {
  const allOptions = candidates.map((candidate) => ({
    candidate,
    score: sumFeatures(COMMON_FEATURES, candidate, context),
  }));
  let hypotheses: Hypothesis[] = [{ selection: {}, score: 0 }];
  for (const fieldKey of TEXT_FIELD_KEYS) {
    const options = rankOptions(allOptions, FIELD_MODELS[fieldKey], context);
    hypotheses = selectBest(
      hypotheses.flatMap((hypothesis) => [hypothesis, ...extendHypothesis(hypothesis, fieldKey, options)]),
      BEAM_WIDTH,
    );
  }
  return hypotheses;
}

/** Returns the probability of each choice for `fieldKey` under a softmax of the scores. `undefined` is "no value". */
export function getMarginals(hypotheses: Hypothesis[], fieldKey: TextFieldKey): Map<Candidate | undefined, number> {
  const bestScore = hypotheses[0]?.score ?? 0;
  const total = hypotheses.reduce((sum, { score }) => sum + Math.exp(score - bestScore), 0);
  const marginals = new Map<Candidate | undefined, number>();
  for (const { selection, score } of hypotheses) {
    const candidate = selection[fieldKey];
    marginals.set(candidate, (marginals.get(candidate) ?? 0) + Math.exp(score - bestScore) / total);
  }
  return marginals;
}
