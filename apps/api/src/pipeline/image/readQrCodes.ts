import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { MODEL_FILES } from '../ocr/models/modelFiles';
import type { RasterImage } from '../types';
import { openRaster } from './raster';

// Without `wasmBinary`, the library downloads its module from a CDN.
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(MODEL_FILES.qrReader)).buffer } });

export async function readQrCodes(image: RasterImage): Promise<string[]> {
  const header = Buffer.from(`P5 ${image.width} ${image.height} 255\n`);
  const portableGraymap = Buffer.concat([header, await openRaster(image).extractChannel('green').raw().toBuffer()]);
  const results = await readBarcodes(portableGraymap, { formats: ['QRCode'], maxNumberOfSymbols: 4 });
  return results.map(({ text }) => text);
}
