import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';

import { askAutolinking, MODULE_SOURCES, ROOT, run } from './tools.mjs';

const ALLOWED = [
  'PACKAGE_USAGE_STATS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

// Gradle fetches WorkManager, so its manifest is not here to be read.
const FROM_WORK_MANAGER = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

const readXml = (path) => configPlugins.XML.readXMLAsync({ path });

/** Prebuild rewrites package.json, so it works on a copy. Returns the generated Gradle project. */
function prebuild(folder) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  run('npx', ['expo', 'prebuild', '--platform', 'android', '--no-install'], folder);
  return join(folder, 'android');
}

function linkedLibraries() {
  const projects = askAutolinking('resolve').modules.flatMap((linked) => linked.projects ?? []);
  const classes = projects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
  assert.ok(classes.includes('app.gigaday.phone.GigadayModule'), 'The module is not autolinked');

  const { dependencies, reactNativePath } = askAutolinking('react-native-config');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...projects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

async function permissionsOf(projects, sourceSets) {
  const paths = projects
    .flatMap((project) => sourceSets.map((set) => join(project, 'src', set, 'AndroidManifest.xml')))
    .filter(existsSync);
  const permissions = { added: [], removed: [] };
  for (const { manifest } of await Promise.all(paths.map(readXml))) {
    const entries = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { $ } of entries) {
      const list = $['tools:node'] === 'remove' ? permissions.removed : permissions.added;
      list.push($['android:name'].replace('android.permission.', ''));
    }
  }
  return permissions;
}

async function checkPermissions(app) {
  const own = await permissionsOf([app], ['main', 'release']);
  const libraries = await permissionsOf(linkedLibraries(), ['main', 'release']);
  const inherited = [...libraries.added, ...FROM_WORK_MANAGER].filter(
    (name) => !own.removed.includes(name),
  );
  assert.deepEqual([...new Set([...own.added, ...inherited])].sort(), ALLOWED);

  for (const buildType of ['debug', 'debugOptimized']) {
    const { added } = await permissionsOf([app], [buildType]);
    assert.ok(added.includes('INTERNET'), `A ${buildType} build could not reach Metro`);
  }
}

async function checkBackupIsOff(app) {
  const { manifest } = await readXml(join(app, 'src/main/AndroidManifest.xml'));
  const application = manifest.application[0].$;
  assert.equal(application['android:allowBackup'], 'false', 'Backup is on');

  const resource = application['android:dataExtractionRules'];
  assert.ok(resource, 'Device transfer is on');
  const rules = await readXml(join(MODULE_SOURCES, 'main/res', `${resource.slice(1)}.xml`));
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = rules['data-extraction-rules'][way][0].exclude.map(({ $ }) => $.domain);
    assert.deepEqual(excluded.sort(), ['database', 'external', 'file', 'root', 'sharedpref']);
  }
}

export async function checkManifest(folder) {
  const project = prebuild(folder);
  await checkPermissions(join(project, 'app'));
  await checkBackupIsOff(join(project, 'app'));
  const properties = readFileSync(join(project, 'gradle.properties'), 'utf8');
  assert.match(properties, /^android\.minSdkVersion=29$/m, 'The minimum is not Android 10');
  return `the module is autolinked, backup is off, and a release holds ${ALLOWED.join(', ')}`;
}
