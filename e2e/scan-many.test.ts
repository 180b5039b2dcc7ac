import { MAX_SCANS_PER_MINUTE } from '@deckle/shared';
import { test } from 'node:test';
import sharp from 'sharp';
import { createBlankPhoto, getCardFixturePath } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getVisibleText, openApp } from './support/app';
import { DESKTOP, expect, launchBrowser, startFullServer } from './support/browser';
import { listServerCards } from './support/scan';

const browser = await launchBrowser();

/** Returns a photo of the flat card fixtures `names`, lying askew side by side on a desk. */
async function createDeskPhoto(names) {
  const cards = names.map(async (name, index) => ({
    input: await sharp(getCardFixturePath(name))
      .resize(1000, 1000, { fit: 'inside' })
      .rotate(5 - 4 * index, { background: '#0000' })
      .png()
      .toBuffer(),
    left: 120 + index * 1150,
    top: 200,
  }));
  return sharp({ create: { width: 3600, height: 1500, channels: 3, background: '#4a3526' } })
    .composite(await Promise.all(cards))
    .jpeg()
    .toBuffer();
}

/** Returns a handle to a `DataTransfer` in `page` that holds `photoCount` photos and the files `otherNames`. */
async function createTransfer(page, photoCount, otherNames = []) {
  const names = [...Array.from({ length: photoCount }, (_, index) => `card-${index}.jpg`), ...otherNames];
  return page.evaluateHandle(
    ([fileNames, bytes]) => {
      const transfer = new DataTransfer();
      for (const name of fileNames) transfer.items.add(new File([Uint8Array.from(bytes)], name));
      return transfer;
    },
    [names, [...(await createBlankPhoto())]],
  );
}

test('three cards in one photo become three cards after a preview of their outlines', async () => {
  const server = await startFullServer();
  const member = await createMember(server);
  const page = await openApp(browser, server, member, { path: 'scan' });
  await page.getByRole('checkbox', { name: 'Several cards' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  const buffer = await createDeskPhoto(['japanese-scan', 'english-sideways-scan', 'japanese-scan']);
  await (await fileChooser).setFiles({ name: 'desk.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('checkbox', { name: /^Card \d$/, checked: true })).toHaveCount(3);
  expect(await listServerCards(member)).toEqual([]);
  await getButton(page, 'Add 3 cards').click();

  await expect(getCardRows(page)).toHaveCount(3);
  await expect
    .poll(async () => (await listServerCards(member)).map(({ fields }) => fields.email).sort())
    .toEqual(['takahashi@crestleaf.co.jp', 'takahashi@crestleaf.co.jp', 'owaters@quillonbaylegal.co.uk'].sort());
  await page.context().close();
});

test('dropped and pasted images upload with a progress bar that pauses at the scan limit', async () => {
  const server = await startTestServer();
  const member = await createMember(server);
  const page = await openApp(browser, server, member, { device: DESKTOP });
  const uploadStatuses = [];
  page.on('response', (response) => response.url().endsWith('/images') && uploadStatuses.push(response.status()));
  await expect(getVisibleText(page, 'No cards yet')).toBeVisible();

  const dataTransfer = await createTransfer(page, MAX_SCANS_PER_MINUTE + 2, ['notes.pdf']);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(getVisibleText(page, 'Drop card images to add them')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(getVisibleText(page, '32 cards added. 1 file was skipped')).toBeVisible();
  await expect(getVisibleText(page, /^Slow down/)).toBeVisible();

  await page.evaluate(
    (clipboardData) => window.dispatchEvent(new ClipboardEvent('paste', { clipboardData })),
    await createTransfer(page, 1),
  );
  await expect(getVisibleText(page, 'Uploading 31 of 33')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toHaveAttribute('aria-valuenow', '91');
  expect(uploadStatuses).toEqual([...Array(MAX_SCANS_PER_MINUTE).fill(201), 429]);
  await page.context().close();
});
