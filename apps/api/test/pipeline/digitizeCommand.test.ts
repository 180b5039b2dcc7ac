import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { FIXTURE_DIRECTORY } from './photos';

test('digitize reports a bad file, goes on to the next, and writes its crops', (context) => {
  const cropDirectory = join(mkdtempSync(join(tmpdir(), 'deckle-')), 'crops');
  context.after(() => rmSync(join(cropDirectory, '..'), { recursive: true }));
  const files = ['cards/labels.json', 'missing.jpg', 'cards/images/english-desk.jpg', 'scripts.jpg'].map((name) =>
    join(FIXTURE_DIRECTORY, name),
  );
  const script = join(import.meta.dirname, '../../src/digitize.ts');
  const args = ['--import', 'tsx', script, '--crop-directory', cropDirectory, ...files];
  const { status, stdout } = spawnSync(process.execPath, args, { encoding: 'utf8' });

  const results = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.equal(status, 1);
  assert.deepEqual(
    results.map(({ file }) => file),
    files,
  );
  assert.match(results[0].error, /not a JPEG/);
  assert.match(results[1].error, /ENOENT/);
  assert.deepEqual(Object.keys(results[2]), ['file', 'fields', 'reviewFields', 'corners', 'durationMs']);
  assert.equal(results[2].fields.fullName, 'Isadore Monahan');
  assert.ok(readdirSync(cropDirectory).some((name) => /^scripts-.+\.png$/.test(name)));
});
