import type { i18n as I18n, TFunction } from 'i18next';
import memoizeOne from 'memoize-one';

import { createFormat, type Format } from './format';
import type { Language } from './languages';

/** All that it takes to say something in the app's language. */
export interface Words {
  t: TFunction;
  format: Format;
}

export const wordsFor = memoizeOne(
  (i18n: I18n, language: Language, uses24HourClock: boolean): Words => {
    const t = i18n.getFixedT(language);
    return { t, format: createFormat(language, t, uses24HourClock) };
  },
);
