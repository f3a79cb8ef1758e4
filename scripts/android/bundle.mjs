import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { run } from './tools.mjs';

const MAX_BYTES = 5_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

export function checkBundle(folder) {
  // With its source map apart, the bytecode is what Gradle puts into a release.
  run('npx', ['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', folder]);
  const bundle = join(folder, readJson(join(folder, 'metadata.json')).fileMetadata.android.bundle);
  assert.match(bundle, /\.hbc$/, 'The bundle is not Hermes bytecode');

  const { sources } = readJson(`${bundle}.map`);
  for (const expected of ['/modules/gigaday-android/index.ts', '/app/PhoneRoot.tsx']) {
    assert.ok(sources.includes(expected), `The bundle lacks ${expected}`);
  }
  const standIns = sources.filter((path) => /^\/(dev|test)\/|\.test\.[jt]sx?$/.test(path));
  assert.equal(standIns.length, 0, `The bundle holds stand-ins: ${standIns.join(', ')}`);

  const { size } = statSync(bundle);
  assert.ok(size <= MAX_BYTES, `The bundle takes ${size} bytes, and the limit is ${MAX_BYTES}`);
  return `${size} bytes of Hermes bytecode, with no stand-in`;
}
