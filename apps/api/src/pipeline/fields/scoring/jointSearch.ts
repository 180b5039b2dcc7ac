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

const CANDIDATES_PER_FIELD = 10;
const MIN_CANDIDATE_SCORE = -7;
const BEAM_WIDTH = 100;

const COMMON_RELATIONS: Features<Selection> = {
  // Both neighbours paid for the cut between them, although a cut that leaves no text over is the likelier kind.
  sharesCut: [
    7,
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

function extendHypotheses(
  hypotheses: Hypothesis[],
  fieldKey: TextFieldKey,
  candidates: Candidate[],
  context: SideContext,
): Hypothesis[] {
  const model = FIELD_MODELS[fieldKey];
  const features = { ...COMMON_FEATURES, ...model.features };
  const relations = { ...COMMON_RELATIONS, ...model.relations };
  const options = candidates
    .map((candidate) => ({ candidate, score: model.bias + sumFeatures(features, candidate, context) }))
    .filter(({ score }) => score > MIN_CANDIDATE_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, CANDIDATES_PER_FIELD);
  const extensions = hypotheses.flatMap(({ selection, score }) =>
    options
      .filter(({ candidate }) => !Object.values(selection).some((other) => hasOverlap(candidate, other)))
      .map((option) => ({
        selection: { ...selection, [fieldKey]: option.candidate },
        score: score + option.score + sumFeatures(relations, option.candidate, selection),
      })),
  );
  return [...hypotheses, ...extensions].sort((first, second) => second.score - first.score).slice(0, BEAM_WIDTH);
}

/** Beam search for the assignments with the highest total score. Returns at least one, best first. */
export function searchHypotheses(candidates: Candidate[], context: SideContext): Hypothesis[] {
  return TEXT_FIELD_KEYS.reduce<Hypothesis[]>(
    (hypotheses, fieldKey) => extendHypotheses(hypotheses, fieldKey, candidates, context),
    [{ selection: {}, score: 0 }],
  );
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
