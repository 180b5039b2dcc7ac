const graphemeSegmenter = new Intl.Segmenter();

/** Limits `text` to `maxLength` graphemes, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const graphemes = Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
  return graphemes.length <= maxLength ? text : `${graphemes.slice(0, maxLength - 1).join('')}…`;
}
