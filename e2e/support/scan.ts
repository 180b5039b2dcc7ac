import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { getCardFixturePath } from '../../apps/api/test/support/cards';
import { getButton } from './app';
import { launchBrowser } from './browser';

/** Launches Chromium with a camera that shows the card fixture `fixtureName` and needs no permission. */
export async function launchBrowserWithCamera(fixtureName) {
  const directory = await mkdtemp(join(tmpdir(), 'deckle-camera-'));
  after(() => rm(directory, { recursive: true }));
  // A JPEG file is a Motion JPEG stream of one frame.
  const videoPath = join(directory, 'card.mjpeg');
  await copyFile(getCardFixturePath(fixtureName), videoPath);
  return launchBrowser([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
}

/** Photographs and confirms one card, starting from the Card Book. */
export async function scanWithCamera(page) {
  for (const name of ['Scan', 'Take photo', 'Confirm']) await getButton(page, name).click();
}

export async function listServerCards(member) {
  return (await member.api.get('/cards').expect(200)).body.items;
}
