import type { OcrCharacter } from '../../types';

/** One path through the alternatives of a run of characters. */
export interface Reading {
  text: string;
  /** The text chosen for each character. */
  choices: string[];
  probability: number;
}

const MAX_READING_COUNT = 24;
const MIN_PROBABILITY_RATIO = 0.002;

/** Returns the most probable readings. The OCR engine's own comes first. */
export function listReadings(characters: OcrCharacter[]): [Reading, ...Reading[]] {
  const choices = characters.map(({ text }) => text);

  const original = {
    text: choices.join(''),
    choices,
    probability: Math.max(
      Number.EPSILON,
      characters.reduce((product, character) => product * character.confidence, 1),
    ),
  };
  let others: Reading[] = [];
  characters.forEach((character, index) => {
    const variants = character.alternatives ?? [];
    if (variants.length === 0) return;
    const changed = [original, ...others].flatMap((reading) =>
      variants.flatMap((variant) => {
        const probability =
          (reading.probability * variant.confidence) / Math.max(character.confidence, variant.confidence / 100);
        if (!(probability >= MIN_PROBABILITY_RATIO * original.probability)) return [];
        const changedChoices = reading.choices.with(index, variant.text);
        return { text: changedChoices.join(''), choices: changedChoices, probability };
      }),
    );
    others = [...others, ...changed]
      .sort((first, second) => second.probability - first.probability)
      .slice(0, MAX_READING_COUNT - 1);
  });
  return [original, ...others];
}

/**
 * Applies Bayes' rule with the log prior `ratePlausibility`, and returns the readings most probable first. The
 * probability that `readings` leave uncovered keeps the prior of the least plausible one.
 */
export function rankReadings<Item extends Reading>(
  readings: Item[],
  ratePlausibility: (reading: Item) => number,
): Item[] {
  if (readings.length === 1) return readings;
  const priors = readings.map((reading) => Math.exp(ratePlausibility(reading)));
  const weighted = readings.map((reading, index) => ({
    ...reading,
    probability: reading.probability * (priors[index] ?? 0),
  }));
  const uncovered = Math.max(0, 1 - sumProbabilities(readings)) * Math.min(...priors);
  const total = sumProbabilities(weighted) + uncovered;
  return weighted
    .map((reading) => ({ ...reading, probability: reading.probability / total }))
    .sort((first, second) => second.probability - first.probability);
}

export function sumProbabilities(readings: Reading[]): number {
  return readings.reduce((sum, { probability }) => sum + probability, 0);
}
