import { readFile } from 'node:fs/promises';
import { loadModel } from '../models/loadModel';
import { MODEL_FILES } from '../models/modelFiles';
import { FEATURE_COUNT, type EncodedStrip } from './backbone';

/** Candidates whose log likelihood is further than this below the best are dropped. */
const MAX_SCORE_DEFICIT = 11;
const MAX_CANDIDATE_COUNT = 24;

export const WRITING_SYSTEMS = ['japanese', 'simplified', 'traditional'] as const;

export type WritingSystem = (typeof WRITING_SYSTEMS)[number];

export interface HanCandidate {
  text: string;
  /** The log likelihood of the glyph's image, relative to that for the best candidate. */
  score: number;
  /** The probability that the backbone's own output layer gives to `text`. */
  backboneProbability: number;
  /** The character's share of all Han characters in each writing system. */
  frequencies: Record<WritingSystem, number>;
}

/** A glyph as one recogniser pass saw it. */
export interface GlyphView {
  strip: EncodedStrip;
  frame: number;
}

export interface HanClassifier {
  /** Returns the candidates for each glyph, from all of its views. */
  classifyGlyphs(glyphs: GlyphView[][]): Promise<HanCandidate[][]>;
  close(): Promise<void>;
}

/** Returns the features of each view's frame and of the frames on both sides of it. */
function gatherFeatures(views: GlyphView[]): Float32Array {
  const input = new Float32Array(views.length * 3 * FEATURE_COUNT);
  for (const [viewIndex, { strip, frame }] of views.entries()) {
    for (let step = 0; step < 3; step++) {
      const offset = Math.max(0, Math.min(strip.frameCount - 1, frame + step - 1)) * FEATURE_COUNT;
      input.set(strip.features.subarray(offset, offset + FEATURE_COUNT), (3 * viewIndex + step) * FEATURE_COUNT);
    }
  }
  return input;
}

export async function loadHanClassifier(dictionary: string[]): Promise<HanClassifier> {
  const head = await loadModel<'scores'>(MODEL_FILES.hanHead);
  const dictionaryIndexes = new Map(dictionary.map((entry, index) => [entry, index]));
  const rows = (await readFile(MODEL_FILES.hanCharacters, 'utf8')).trim().split('\n').slice(1);
  const characters = rows.map((row) => {
    const [text = '', japanese, simplified, traditional] = row.split('\t');
    const frequencies = {
      japanese: Number(japanese),
      simplified: Number(simplified),
      traditional: Number(traditional),
    };
    return { text, frequencies };
  });

  function getBackboneProbability({ strip, frame }: GlyphView, text: string): number {
    const index = dictionaryIndexes.get(text);
    if (index === undefined) return 0;
    return Math.max(
      ...[-1, 0, 1].map((step) => strip.dictionaryProbabilities[(frame + step) * dictionary.length + index] ?? 0),
    );
  }

  function listCandidates(views: GlyphView[], viewScores: Float32Array): HanCandidate[] {
    const scores = new Float32Array(characters.length);
    let bestScore = -Infinity;
    for (let index = 0; index < scores.length; index++) {
      for (let offset = index; offset < viewScores.length; offset += scores.length)
        scores[index]! += viewScores[offset]! / views.length;
      bestScore = Math.max(bestScore, scores[index]!);
    }
    const indexes: number[] = [];
    for (let index = 0; index < scores.length; index++)
      if (scores[index]! >= bestScore - MAX_SCORE_DEFICIT) indexes.push(index);
    return indexes
      .sort((first, second) => scores[second]! - scores[first]!)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((index) => {
        const { text, frequencies } = characters[index]!;
        const backboneProbability =
          views.reduce((sum, view) => sum + getBackboneProbability(view, text), 0) / views.length;
        return { text, frequencies, score: scores[index]! - bestScore, backboneProbability };
      });
  }

  async function classifyGlyphs(glyphs: GlyphView[][]): Promise<HanCandidate[][]> {
    const allViews = glyphs.flat();
    if (allViews.length === 0) return [];
    const { scores } = await head.run(gatherFeatures(allViews), [allViews.length, 3, FEATURE_COUNT]);
    let offset = 0;
    return glyphs.map((views) =>
      listCandidates(views, scores.data.subarray(offset, (offset += views.length * characters.length))),
    );
  }

  return { classifyGlyphs, close: head.close };
}
