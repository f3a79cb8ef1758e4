import * as v from 'valibot';

import { ALERT_KINDS } from '../alerts/alerts';
import { LANGUAGE_CODES } from '../i18n/languages';
import { ACCENT_NAMES, SCHEMES } from '../theme/colors';

export const SCHEME_CHOICES = [...SCHEMES, 'system'] as const;

/** One bad field falls back alone, and costs none of the others. */
export const preferencesSchema = v.object({
  scheme: v.fallback(v.picklist(SCHEME_CHOICES), 'system'),
  accent: v.fallback(v.picklist(ACCENT_NAMES), 'lagoon'),
  language: v.fallback(v.picklist([...LANGUAGE_CODES, 'system']), 'system'),
  alerts: v.fallback(v.array(v.picklist(ALERT_KINDS)), []),
  dismissedCards: v.fallback(v.array(v.string()), []),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(preferencesSchema, {});
