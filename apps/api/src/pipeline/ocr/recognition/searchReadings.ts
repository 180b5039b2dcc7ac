const BLANK = 0;
const BEAM_WIDTH = 12;
const MIN_CLASS_PROBABILITY = 0.001;

/** One way to read a line. */
export interface Reading {
  /** One UTF-16 code unit per character, whose value is the class index. */
  classes: string;
  /** The frame at which each character is emitted. */
  frames: number[];
  probability: number;
}

interface Prefix extends Reading {
  /** The part of `probability` that belongs to paths which end in a blank. */
  blankProbability: number;
  /** The largest single contribution to `probability`, which decides `frames`. */
  bestContribution: number;
}

function advanceBeam(beam: Prefix[], probabilities: Float32Array, frame: number): Prefix[] {
  const prefixes = new Map<string, Prefix>();
  const addPaths = (classes: string, frames: number[], probability: number, endsInBlank: boolean): void => {
    const prefix = prefixes.get(classes) ?? {
      classes,
      frames,
      probability: 0,
      blankProbability: 0,
      bestContribution: 0,
    };
    prefix.probability += probability;
    if (endsInBlank) prefix.blankProbability += probability;
    if (probability > prefix.bestContribution) Object.assign(prefix, { frames, bestContribution: probability });
    prefixes.set(classes, prefix);
  };
  for (let classIndex = 0; classIndex < probabilities.length; classIndex++) {
    const classProbability = probabilities[classIndex]!;
    if (classProbability < MIN_CLASS_PROBABILITY) continue;
    const character = String.fromCharCode(classIndex);
    for (const { classes, frames, probability, blankProbability } of beam) {
      // A repeated class is a new character only after a blank.
      const extending = classIndex === BLANK ? 0 : classes.endsWith(character) ? blankProbability : probability;
      if (extending > 0) addPaths(classes + character, [...frames, frame], extending * classProbability, false);
      if (extending < probability)
        addPaths(classes, frames, (probability - extending) * classProbability, classIndex === BLANK);
    }
  }
  return [...prefixes.values()].sort((first, second) => second.probability - first.probability).slice(0, BEAM_WIDTH);
}

/** CTC prefix beam search over rows of `classCount` probabilities. Returns the most probable readings, best first. */
export function searchReadings(probabilities: Float32Array, classCount: number): Reading[] {
  let beam: Prefix[] = [{ classes: '', frames: [], probability: 1, blankProbability: 1, bestContribution: 1 }];
  for (let frame = 0; frame * classCount < probabilities.length; frame++) {
    beam = advanceBeam(beam, probabilities.subarray(frame * classCount, (frame + 1) * classCount), frame);
  }
  return beam.map(({ classes, frames, probability }) => ({ classes, frames, probability }));
}
