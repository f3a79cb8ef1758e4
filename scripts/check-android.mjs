// What can be checked without Android's SDK. Name some checks as arguments to run only those.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundle } from './android/bundle.mjs';
import { checkKotlin } from './android/kotlin.mjs';
import { checkManifest } from './android/manifest.mjs';

const CHECKS = { bundle: checkBundle, manifest: checkManifest, kotlin: checkKotlin };

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  if (!(name in CHECKS)) throw new Error(`Choose from: ${Object.keys(CHECKS).join(', ')}`);
  const folder = mkdtempSync(join(tmpdir(), `gigaday-${name}-`));
  try {
    console.log(`✓ ${name}: ${await CHECKS[name](folder)}`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
