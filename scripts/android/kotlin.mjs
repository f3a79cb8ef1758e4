import { readdirSync } from 'node:fs';
import { basename, delimiter, join } from 'node:path';

import { MODULE_SOURCES, run } from './tools.mjs';

const CORE_PACKAGE = 'app.gigaday.phone.core';

// The defaults are where conda-forge and Debian put them.
const KOTLIN_HOME = process.env.KOTLIN_HOME ?? `${process.env.CONDA_PREFIX}/libexec/kotlin`;
const JUNIT = process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar';

// React Native builds with Kotlin 2.1, and Android 10 has the class library of Java 8.
const PHONE_LIMITS = ['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=1.8'];

const coreFolder = (sourceSet) =>
  join(MODULE_SOURCES, sourceSet, 'java', ...CORE_PACKAGE.split('.'));

export function checkKotlin(folder) {
  run('ktlint', ['--relative', 'modules/*/android/src/**/*.kt']);

  const kotlinTest = ['kotlin-test.jar', 'kotlin-test-junit.jar'].map((jar) =>
    join(KOTLIN_HOME, 'lib', jar),
  );
  const classPath = ['-cp', [...kotlinTest, JUNIT, folder].join(delimiter)];
  const sources = [coreFolder('main'), coreFolder('test')];
  run('kotlinc', [...sources, ...classPath, ...PHONE_LIMITS, '-Werror', '-d', folder]);

  const tests = readdirSync(coreFolder('test'))
    .filter((file) => file.endsWith('Test.kt'))
    .map((file) => `${CORE_PACKAGE}.${basename(file, '.kt')}`);
  run('kotlin', [...classPath, 'org.junit.runner.JUnitCore', ...tests]);
  return `ktlint and ${tests.length} test classes pass`;
}
