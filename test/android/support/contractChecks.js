// Each check spells both sides in TypeScript's notation, and returns what only one side has.
import ts from 'typescript';

import { captures, differences, textOf } from './sources';

const KOTLIN_TYPES = {
  Int: 'number',
  Long: 'number',
  Double: 'number',
  String: 'string',
  Boolean: 'boolean',
};

/** Stored with the snapshot, but never painted: the widgets get them as finished texts. */
const UNPAINTED = /^(\w+Bytes|daysLeft|computedAt):/;

const fromKotlin = (type) =>
  type
    .replace(/List<(\w+)>/, '$1[]')
    .replace(/\w+/, (name) => KOTLIN_TYPES[name] ?? name)
    .replace('?', ' | null');

const spellKotlin = (text) =>
  captures(text, /(\w+): ([\w<>?]+)/g).map(([name, type]) => `${name}: ${fromKotlin(type)}`);

const spell = ({ name, type }) =>
  `${name.text}: ${type.getText().replace(/LocalDate|WidgetKind/, 'string')}`;

function typesIn(files, name) {
  const { statements } = ts.createSourceFile(
    name,
    textOf(files, name),
    ts.ScriptTarget.Latest,
    true,
  );
  return Object.fromEntries(
    statements.filter((node) => node.name).map((node) => [node.name.text, node]),
  );
}

export function unequalFunctions(files) {
  const declared = typesIn(files, 'native.ts').GigadayModule.members.map(
    ({ name, parameters, type }) => {
      const kind = type.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
      return `${kind} ${name.text}(${parameters.map(spell).join(', ')})`;
    },
  );
  const defined = captures(
    textOf(files, 'GigadayModule.kt'),
    /(\w*Function)\("(\w+)"\)(?: Coroutine)? \{(?:([^{}()]*)->)?/g,
  ).map(
    ([kind, name, parameters = '']) => `${kind} ${name}(${spellKotlin(parameters).join(', ')})`,
  );
  return differences(declared, defined);
}

/** Even with no parameters: Kotlin could not otherwise choose between Expo's overloads. */
export function coroutinesWithoutArrow(files) {
  return captures(
    textOf(files, 'GigadayModule.kt'),
    /"(\w+)"\) Coroutine \{(?![^{}()]*->)/g,
  ).flat();
}

export function unequalRecords(files) {
  const types = typesIn(files, 'source.ts');
  const returned = new Set(captures(textOf(files, 'native.ts'), /Promise<([A-Z]\w+)/g).flat());
  const declared = [...returned].flatMap((record) =>
    types[record].members.map((field) => `${record}.${spell(field)}`),
  );
  const defined = captures(
    textOf(files, 'Records.kt'),
    /class (\w+)\(([^)]*)\)\s*:\s*Record/g,
  ).flatMap(([record, fields]) =>
    captures(fields, /@Field val ([^,]+)/g).map(([field]) => `${record}.${spellKotlin(field)}`),
  );
  return differences(declared, defined);
}

/** An Int holds neither 2 GB nor a timestamp. */
export function narrowNumbers(files) {
  return files.flatMap(({ text }) =>
    captures(text, /(\w*(?:[bB]ytes|Ms|\bms)): (?:List<)?Int\b/g).flat(),
  );
}

function declaredLeaves(types, node, path) {
  if (ts.isArrayTypeNode(node)) return declaredLeaves(types, node.elementType, `${path}[]`);
  if (ts.isTypeReferenceNode(node)) return declaredLeaves(types, types[node.getText()], path);
  if (node.getText().endsWith('| null')) return declaredLeaves(types, node.types[0], `${path}?`);
  if (!node.members)
    return [`${path.slice(1)}: ${ts.isUnionTypeNode(node) ? 'string' : node.getText()}`];
  return node.members.flatMap(({ name, type }) =>
    declaredLeaves(types, type, `${path}.${name.text}`),
  );
}

function parsedLeaves(parsers, parser, path) {
  return captures(parsers[parser], /(get|opt)(\w+)\("(\w+)"\)(?:.*\.(to\w+)\(\))?/g).flatMap(
    ([verb, type, key, nextParser]) => {
      const here = `${path}.${key}${verb === 'opt' ? '?' : ''}${type === 'JSONArray' ? '[]' : ''}`;
      return nextParser
        ? parsedLeaves(parsers, nextParser, here)
        : `${here.slice(1)}: ${fromKotlin(type)}`;
    },
  );
}

export function unequalSnapshotFields(files) {
  const types = typesIn(files, 'snapshot.ts');
  const declared = declaredLeaves(types, types.WidgetSnapshot, '');
  const parsers = captures(textOf(files, 'SnapshotJson.kt'), /fun JSONObject\.(\w+)(.+?)^\)/gms);
  return differences(
    declared.filter((leaf) => !UNPAINTED.test(leaf)),
    parsedLeaves(Object.fromEntries(parsers), 'toSnapshot', ''),
  );
}

const SHARED_NAMES = [
  ['native.ts', /<GigadayModule>\('(.+)'\)/, 'GigadayModule.kt', /Name\("(.+)"\)/],
  ['native.ts', /REFRESH_TASK = '(.+)'/, 'RefreshTask.kt', /REFRESH_TASK = "(.+)"/],
  ['lifecycle.ts', /TODAY_URL = '(.+)'/, 'OpenToday.kt', /TODAY_URL = "(.+)"/],
];

export function unequalNames(files) {
  const find = (file, pattern) => textOf(files, file).match(pattern).slice(1);
  return SHARED_NAMES.flatMap(([tsFile, inTs, kotlinFile, inKotlin]) =>
    differences(find(tsFile, inTs), find(kotlinFile, inKotlin)),
  );
}

const SHARED_CHOICES = [
  [/type WidgetKind = [^;]+/, 'WidgetKind.kt', /enum class WidgetKind[^;]+/],
  [/prompt: \{ icon: [^;]+/, 'WidgetSnapshot.kt', /enum class PromptIcon[^}]+/],
];

export function unequalChoices(files) {
  return SHARED_CHOICES.flatMap(([union, kotlinFile, enumeration]) => {
    const declared = captures(textOf(files, 'snapshot.ts').match(union)[0], /'(\w+)'/g).flat();
    const defined = textOf(files, kotlinFile)
      .match(enumeration)[0]
      .match(/\b[A-Z]+\b/g);
    return differences(
      declared,
      defined.map((name) => name.toLowerCase()),
    );
  });
}
