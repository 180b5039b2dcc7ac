import escapeHtml from 'escape-html';
import { createRequire } from 'node:module';
import sharp from 'sharp';

/** The fonts come from npm packages, so the host needs none. Noto Sans JP supplies the characters that Inter lacks. */
const FONT_MODULES = [
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf',
];
const FONT_DESCRIPTION = 'Inter, Noto Sans JP, Semi-Bold';
const SHRINK_RATIO = 0.85;
const VISIBLE_CHARACTER = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;
/** A longer stack of combining marks would not fit at any font size. */
const EXCESS_MARKS = /(?<=\p{M}{3})\p{M}+/gu;

export interface TextBlock {
  text: string;
  color: string;
  fontSize: number;
  maxWidth: number;
  maxHeight: number;
}

export interface TextImage {
  png: Buffer;
  height: number;
}

/** libvips takes one font file per operation, and keeps it for the life of the process. */
async function registerFonts(): Promise<void> {
  for (const moduleName of FONT_MODULES) {
    const fontfile = createRequire(import.meta.url).resolve(moduleName);
    await sharp({ text: { text: 'a', font: FONT_DESCRIPTION, fontfile } })
      .raw()
      .toBuffer();
  }
}

let fontRegistration: Promise<void> | undefined;

/** Wraps the text at `maxWidth`, and reduces `fontSize` until it fits `maxHeight`. Blank text gives no image. */
export async function renderTextImage(block: TextBlock): Promise<TextImage | undefined> {
  if (!VISIBLE_CHARACTER.test(block.text)) return undefined;
  await (fontRegistration ??= registerFonts());
  const { text, color, fontSize, maxWidth, maxHeight } = block;
  const markup = `<span foreground="${color}" insert_hyphens="false">${escapeHtml(text.replace(EXCESS_MARKS, ''))}</span>`;
  const { data: png, info } = await sharp({
    text: { text: markup, font: `${FONT_DESCRIPTION} ${fontSize}px`, width: maxWidth, wrap: 'word-char', rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  if (info.height <= maxHeight) return { png, height: info.height };
  return renderTextImage({ ...block, fontSize: Math.floor(fontSize * SHRINK_RATIO) });
}
