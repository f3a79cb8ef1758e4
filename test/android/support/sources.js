import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const ROOT = join(__dirname, '../../..');
const MODULE = 'modules/gigaday-android';

const filesUnder = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((path) => /\.\w+$/.test(path))
    .map((path) => `${folder}/${path.replaceAll(sep, '/')}`);

/** The module and the types that it implements, as `{ path, text }`. */
export const sources = [
  ...filesUnder(`${MODULE}/android/src/main`),
  ...filesUnder(`${MODULE}/src`),
  `${MODULE}/expo-module.config.json`,
  'src/usage/source.ts',
  'src/widgets/snapshot.ts',
].map((path) => ({
  path,
  text: path.endsWith('.png') ? '' : readFileSync(join(ROOT, path), 'utf8'),
}));

export const matching = (files, pattern) => files.filter(({ path }) => pattern.test(path));

export const textOf = (files, name) => files.find(({ path }) => path.endsWith(`/${name}`)).text;

/** The groups of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1));

/** A copy of the sources with one mistake in it. */
export function broken(name, right, wrong) {
  if (!textOf(sources, name).includes(right)) throw new Error(`${name} no longer holds ${right}`);
  return sources.map((file) =>
    file.path.endsWith(`/${name}`) ? { ...file, text: file.text.replace(right, wrong) } : file,
  );
}

/** What is in only one of two lists. */
export const differences = (first, second) => [
  ...first.filter((item) => !second.includes(item)),
  ...second.filter((item) => !first.includes(item)),
];
