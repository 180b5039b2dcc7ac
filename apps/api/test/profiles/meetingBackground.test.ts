import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { readQrCodes } from '../../src/pipeline/image/readQrCodes';
import { renderMeetingBackground } from '../../src/views/meetingBackground';
import { createProfileMember } from '../support/profiles';
import { startTestServer } from '../support/testServer';
import { createOcrEngine } from '../../src/pipeline/ocr/createOcrEngine';

process.env.FONTCONFIG_FILE = fileURLToPath(new URL('noSystemFonts.conf', import.meta.url));

const TEXT_REGION = { left: 0, top: 0, width: 700, height: 720 };
const server = await startTestServer({ engine: await createOcrEngine() });

async function decodeRegion(png, region) {
  return { ...region, data: await sharp(png).extract(region).raw().toBuffer() };
}

test('the background is 1920x1080 with legible Japanese and Latin text and the QR code of the link', async () => {
  const fields = { fullName: '高橋さくら', company: '株式会社みなと物産', title: 'R&D Manager' };
  const member = await createProfileMember(server, { fields });
  const { body } = await member.api.post('/profile-card/background').expect(201);
  const png = Buffer.from(await (await fetch(body.url)).arrayBuffer());

  const { format, width, height } = await sharp(png).metadata();
  assert.deepEqual([format, width, height], ['png', 1920, 1080]);
  assert.deepEqual(await readQrCodes(await decodeRegion(png, { left: 0, top: 0, width, height })), [
    member.profile.url,
  ]);
  const { lines } = await server.engine.recognizePage(await decodeRegion(png, TEXT_REGION));
  const removeSpaces = (text) => text.replaceAll(' ', '');
  assert.deepEqual(lines.map(({ text }) => removeSpaces(text)).sort(), Object.values(fields).map(removeSpaces).sort());
});

test('long, blank and markup-like text leaves the speaker and the QR code uncovered', async () => {
  const emptyBackground = await renderMeetingBackground({}, server.url);
  const clearRegions = [
    { left: TEXT_REGION.width, top: 0, width: 1920 - TEXT_REGION.width, height: 1080 },
    { left: 0, top: TEXT_REGION.height, width: 1920, height: 1080 - TEXT_REGION.height },
  ];
  for (const text of [
    'W'.repeat(500),
    '鬱'.repeat(500),
    `a${'\u0301'.repeat(499)}`,
    '\u3164',
    '<span size="999999">',
  ]) {
    const png = await renderMeetingBackground(
      { fullName: text, nameReading: text, company: text, title: text },
      server.url,
    );
    for (const region of clearRegions) {
      assert.ok(
        (await decodeRegion(png, region)).data.equals((await decodeRegion(emptyBackground, region)).data),
        text,
      );
    }
  }
});
