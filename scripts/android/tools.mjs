import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const MODULE_SOURCES = join(ROOT, 'modules/gigaday-android/android/src');

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

export function run(command, args, cwd = ROOT) {
  execFileSync(command, args, { cwd, env, stdio: 'inherit' });
}

export function askAutolinking(question) {
  const args = ['expo-modules-autolinking', question, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: ROOT, env, encoding: 'utf8' }));
}
