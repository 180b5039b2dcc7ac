export const DEFAULT_LINES = [
  { text: 'Kite Labs Inc.', height: 40 },
  { text: 'Sarah Miller', height: 56 },
  'Sales Manager',
  'Tel: +1 415 555 0134',
  'sarah.miller@kitelabs.com',
  'www.kitelabs.com',
];

function createLine(line, index) {
  const { text, height = 28, confidence = 0.999 } = typeof line === 'string' ? { text: line } : line;
  const pitch = height * 0.55;
  const characters = [...text].map((character, position) => ({
    text: character,
    confidence,
    center: 60 + (position + 0.5) * pitch,
  }));
  const box = { left: 60, top: 30 + index * 70, width: characters.length * pitch, height };
  return { text, characters, confidence, box, isVertical: false, alternativeTexts: [] };
}

/** An `OcrEngine` that returns `lines`, which a test may replace: strings, or `{text, height, confidence}`. */
export function createFakeOcrEngine() {
  return {
    lines: DEFAULT_LINES,
    async locateText() {
      return [];
    },
    async recognizePage() {
      return { rotation: 0, lines: this.lines.map(createLine) };
    },
    async close() {},
  };
}
