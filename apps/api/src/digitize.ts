import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { program } from 'commander';
import { renderReviewCrops } from './pipeline/crops/renderReviewCrops';
import { digitizeCard } from './pipeline/digitizeCard';
import { getFieldValues } from './pipeline/getFieldValues';
import { normalizePhoto } from './pipeline/image/normalizePhoto';
import { createOcrEngine } from './pipeline/ocr/createOcrEngine';
import type { DigitizedCard, OcrEngine } from './pipeline/types';

interface Options {
  cropDirectory?: string;
}

async function writeCrops(card: DigitizedCard, file: string, cropDirectory: string): Promise<void> {
  await mkdir(cropDirectory, { recursive: true });
  for (const { fileName, png } of await renderReviewCrops(card)) {
    await writeFile(join(cropDirectory, `${parse(file).name}-${fileName}`), png);
  }
}

async function digitizeFile(engine: OcrEngine, file: string, { cropDirectory }: Options): Promise<object> {
  try {
    const card = await digitizeCard(engine, { front: await normalizePhoto(await readFile(file)) });
    if (cropDirectory) await writeCrops(card, file, cropDirectory);
    return { fields: getFieldValues(card), reviewFields: card.reviewFields, corners: card.sides[0]?.corners };
  } catch (error) {
    process.exitCode = 1;
    return { fields: {}, reviewFields: [], corners: null, error: String(error) };
  }
}

async function digitizeFiles(files: string[], options: Options): Promise<void> {
  const engine = await createOcrEngine();
  for (const file of files) {
    const startTime = performance.now();
    const result = await digitizeFile(engine, file, options);
    console.log(JSON.stringify({ file, ...result, durationMs: Math.round(performance.now() - startTime) }));
  }
  await engine.close();
}

await program
  .name('digitize')
  .description('Reads photos of business cards and prints one JSON line for each. Exits with 1 if any file failed.')
  .argument('<image...>', 'JPEG, PNG, WebP or HEIC files')
  .option('--crop-directory <directory>', 'also write the crops that operators would get')
  .action(digitizeFiles)
  .parseAsync();
