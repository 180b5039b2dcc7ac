import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { digitizeCard } from './pipeline/digitizeCard';
import { getFieldValues } from './pipeline/getFieldValues';
import { normalizePhoto } from './pipeline/image/normalizePhoto';
import { createOcrEngine } from './pipeline/ocr/createOcrEngine';
import type { OcrEngine } from './pipeline/types';

async function digitizeFile(engine: OcrEngine, file: string): Promise<object> {
  try {
    const card = await digitizeCard(engine, { front: await normalizePhoto(await readFile(file)) });
    return { fields: getFieldValues(card), reviewFields: card.reviewFields, corners: card.sides[0]?.corners };
  } catch (error) {
    process.exitCode = 1;
    return { fields: {}, reviewFields: [], corners: null, error: String(error) };
  }
}

async function digitizeFiles(files: string[]): Promise<void> {
  const engine = await createOcrEngine();
  for (const file of files) {
    const startTime = performance.now();
    const result = await digitizeFile(engine, file);
    console.log(JSON.stringify({ file, ...result, durationMs: Math.round(performance.now() - startTime) }));
  }
  await engine.close();
}

await program
  .name('digitize')
  .description('Reads photos of business cards and prints one JSON line for each. Exits with 1 if any file failed.')
  .argument('<image...>', 'JPEG, PNG, WebP or HEIC files')
  .action(digitizeFiles)
  .parseAsync();
