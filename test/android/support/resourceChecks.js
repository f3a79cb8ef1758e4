// Each check takes the sources and returns the mistakes that it finds.
import { DOMParser } from '@xmldom/xmldom';

import { captures, differences, matching, textOf } from './sources';

const REMOTE_VIEWS = [
  'FrameLayout',
  'LinearLayout',
  'RelativeLayout',
  'GridLayout',
  'TextView',
  'ImageView',
  'ImageButton',
  'Button',
  'ProgressBar',
  'include',
];

function elementsOf({ path, text }) {
  const errorHandler = (_level, message) => {
    throw new Error(`${path}: ${message}`);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
  return Array.from(document.getElementsByTagName('*'));
}

const valuesIn = (file) =>
  elementsOf(file)
    .filter((element) => element.parentNode.nodeName === 'resources')
    .map((element) => `${element.tagName}/${element.getAttribute('name')}`);

const referencesIn = (files, pattern) =>
  files.flatMap(({ text }) => captures(text, pattern).map((parts) => parts.join('/')));

/** A resource counts only if it has a default: a night or translated one alone would crash. */
export function missingResources(files) {
  const xml = matching(files, /\.xml$/);
  const defined = [
    ...matching(files, /res\/values\//).flatMap(valuesIn),
    ...referencesIn(xml, /@\+(id)\/(\w+)/g),
    ...files
      .flatMap(({ path }) => captures(path, /res\/(\w+)(?:-nodpi)?\/(\w+)\./g))
      .map((parts) => parts.join('/')),
  ];
  return [
    ...referencesIn(xml, /[">]@(\w+)\/(\w+)/g),
    ...referencesIn(matching(files, /\.kt$/), /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ].filter((name) => !defined.includes(name));
}

export function untranslatedStrings(files) {
  const english = matching(files, /values\/strings\.xml/).flatMap(valuesIn);
  return matching(files, /values-.+\/strings\.xml/).flatMap((file) =>
    differences(english, valuesIn(file)),
  );
}

export function forbiddenViews(files) {
  return matching(files, /res\/layout\//)
    .flatMap(elementsOf)
    .map((element) => element.tagName)
    .filter((tag) => !REMOTE_VIEWS.includes(tag));
}

export function unequalLengths(files) {
  const inXml = captures(textOf(files, 'dimens.xml'), /"gigaday_(\w+)">(\d+)dp/g);
  const inKotlin = captures(textOf(files, 'WidgetPlanner.kt'), /val (\w+)_DP = (\d+)f/g);
  const spell = ([name, length]) => `${name.toLowerCase()} ${length}`;
  return differences(inXml.map(spell), inKotlin.map(spell));
}

const DECLARATION =
  /^(?:(?:abstract|const|data|enum|fun|sealed|suspend) )*(?:class|object|interface|typealias|val|fun) (?:[\w<>]+\.)?(\w+)/gm;

const packageOf = (text) => text.match(/^package (.+)/m)[1];

const declarationsIn = (files) =>
  matching(files, /\.kt$/).flatMap(({ text }) =>
    captures(text, DECLARATION).map(([name]) => `${packageOf(text)}.${name}`),
  );

/** Covers the manifest, the autolinking config and the module's imports of its own code. */
export function missingClasses(files) {
  const components = matching(files, /AndroidManifest\.xml/)
    .flatMap(elementsOf)
    .filter(({ tagName }) => ['activity', 'provider', 'receiver', 'service'].includes(tagName));
  const declared = declarationsIn(files);
  return [
    ...components.map((element) => element.getAttribute('android:name')),
    ...JSON.parse(textOf(files, 'expo-module.config.json')).android.modules,
    ...referencesIn(matching(files, /\.kt$/), /^import (app\.gigaday\..+)(?<!\.R)$/gm),
  ].filter((name) => !declared.includes(name));
}
