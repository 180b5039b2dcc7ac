export interface WeightedText {
  text: string;
  confidence: number;
}

/** Adds up the confidence of equal texts, and returns them most probable first. */
export function sumByText(items: WeightedText[]): WeightedText[] {
  const sums = new Map<string, number>();
  for (const { text, confidence } of items) sums.set(text, (sums.get(text) ?? 0) + confidence);
  return [...sums].map(([text, confidence]) => ({ text, confidence })).sort((a, b) => b.confidence - a.confidence);
}

/**
 * Splits `other` into one piece per code unit of `reference`, along an alignment of least edit distance. A deleted
 * unit gets an empty piece, and an inserted unit joins the piece before it.
 */
export function alignText(reference: string, other: string): string[] {
  const stride = other.length + 1;
  const costs = new Uint16Array((reference.length + 1) * stride);
  const getDiagonalCost = (row: number, column: number): number =>
    costs[(row - 1) * stride + column - 1]! + Number(reference[row - 1] !== other[column - 1]);
  for (let row = 0; row <= reference.length; row++) {
    for (let column = 0, cell = row * stride; column < stride; column++, cell++) {
      if (row === 0 || column === 0) costs[cell] = row + column;
      else costs[cell] = Math.min(getDiagonalCost(row, column), costs[cell - 1]! + 1, costs[cell - stride]! + 1);
    }
  }
  const pieces = new Array<string>(reference.length).fill('');
  for (let row = reference.length, column = other.length; row > 0 && column > 0;) {
    const cell = row * stride + column;
    if (row === 1) return pieces.with(0, other.slice(0, column) + pieces[0]);
    const isMatch = costs[cell] === getDiagonalCost(row, column);
    const isInsertion = !isMatch && costs[cell] === costs[cell - 1]! + 1;
    if (isMatch || isInsertion) pieces[row - 1] = other.charAt(--column) + pieces[row - 1];
    if (!isInsertion) row--;
  }
  return pieces;
}

/** Returns, for each code unit of `reference`, what `readings` have in its place, with probabilities that sum to 1. */
export function listCharacterVariants(reference: string, readings: WeightedText[]): WeightedText[][] {
  const total = readings.reduce((sum, { confidence }) => sum + confidence, 0);
  const alignments = readings.map(({ text, confidence }) => ({ pieces: alignText(reference, text), confidence }));
  return Array.from({ length: reference.length }, (_, index) =>
    sumByText(alignments.map(({ pieces, confidence }) => ({ text: pieces[index]!, confidence: confidence / total }))),
  );
}
