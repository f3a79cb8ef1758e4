const { configureGlobal } = require('fast-check');

configureGlobal({ seed: 20270108, numRuns: 200 });

// Hermes has none of these, so nothing that passes here may lean on them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}

// React Native has these, but its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(callback);
global.cancelIdleCallback = (timer) => clearTimeout(timer);
