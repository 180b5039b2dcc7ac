import { measureEvidence, type Evidence, type FieldInContext } from './evidence';
import fittedWeights from './weights.json' with { type: 'json' };

/** A field with a lower confidence goes to review. */
export const REVIEW_THRESHOLD = 0.985;

/** Returns the output of a logistic model. */
export function predictProbability(features: Record<string, number>, weights: Record<string, number>): number {
  const logOdds = Object.entries(features).reduce((sum, [name, value]) => sum + value * (weights[name] ?? 0), 0);
  return 1 / (1 + Math.exp(-logOdds));
}

export function combineEvidence({ reading, assignment }: Evidence, weights: Evidence): number {
  return predictProbability(reading, weights.reading) * predictProbability(assignment, weights.assignment);
}

/** Returns the probability that a field is both read and assigned correctly. `npm run calibrate` fits the weights. */
export function estimateConfidence(field: FieldInContext): number {
  return combineEvidence(measureEvidence(field), fittedWeights);
}
