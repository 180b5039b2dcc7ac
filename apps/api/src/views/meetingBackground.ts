import { LIGHT_COLORS as COLORS, type CardFields } from '@deckle/shared';
import QRCode from 'qrcode';
import sharp, { type OverlayOptions } from 'sharp';
import { truncateText } from '../lib/truncateText';
import { renderTextImage } from './textImage';

// The speaker covers the middle and the bottom, so the text and the QR code take the top corners.
const WIDTH = 1920;
const HEIGHT = 1080;
const MARGIN = 80;
const TEXT_TOP = MARGIN + 48;
const TEXT_WIDTH = 600;
const TEXT_GAP = 32;
const QR_SIZE = 360;
const QR_PADDING = 10;
const QR_LEFT = WIDTH - MARGIN - QR_PADDING - QR_SIZE;
const MAX_TEXT_LENGTH = 120;

const BACKDROP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <rect width="100%" height="100%" fill="${COLORS.appBar}"/>
  <g fill="${COLORS.appBarRaised}" fill-opacity=".45">
    <rect x="-180" y="760" width="910" height="550" rx="40" transform="rotate(-8 275 1035)"/>
    <rect x="1240" y="700" width="910" height="550" rx="40" transform="rotate(-8 1695 975)"/>
    <rect x="1420" y="840" width="910" height="550" rx="40" transform="rotate(6 1875 1115)"/>
  </g>
  <rect x="${MARGIN}" y="${MARGIN}" width="96" height="8" fill="${COLORS.accent}"/>
  <rect x="${QR_LEFT - QR_PADDING}" y="${MARGIN}" width="${QR_SIZE + 2 * QR_PADDING}" height="${QR_SIZE + 2 * QR_PADDING}" rx="28" fill="${COLORS.surface}"/>
</svg>`;

async function renderTextColumn({ fullName, company, title, nameReading }: CardFields): Promise<OverlayOptions[]> {
  const blocks = [
    { text: fullName ?? company, color: COLORS.onAppBar, fontSize: 84, maxHeight: 190 },
    { text: nameReading, color: COLORS.onAppBarMuted, fontSize: 30, maxHeight: 70 },
    { text: fullName && company, color: COLORS.onAppBar, fontSize: 44, maxHeight: 110 },
    { text: title, color: COLORS.onAppBarMuted, fontSize: 36, maxHeight: 90 },
  ];
  const overlays: OverlayOptions[] = [];
  let top = TEXT_TOP;
  for (const { text = '', ...style } of blocks) {
    const image = await renderTextImage({ ...style, text: truncateText(text, MAX_TEXT_LENGTH), maxWidth: TEXT_WIDTH });
    if (!image) continue;
    overlays.push({ input: image.png, left: MARGIN, top });
    top += image.height + TEXT_GAP;
  }
  return overlays;
}

/** Returns a PNG with the member's name, company and title, and a QR code of `cardUrl`. */
export async function renderMeetingBackground(fields: CardFields, cardUrl: string): Promise<Buffer> {
  const qrSvg = await QRCode.toString(cardUrl, {
    type: 'svg',
    width: QR_SIZE,
    color: { dark: COLORS.text, light: COLORS.surface },
  });
  const qrOverlay = { input: Buffer.from(qrSvg), left: QR_LEFT, top: MARGIN + QR_PADDING };
  return sharp(Buffer.from(BACKDROP_SVG))
    .composite([...(await renderTextColumn(fields)), qrOverlay])
    .removeAlpha()
    .png()
    .toBuffer();
}
