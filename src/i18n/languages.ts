import type { NumberMarks } from '../amounts/typed';

export const LANGUAGE_CODES = ['en', 'es', 'pt-BR', 'fr', 'de', 'id', 'hi'] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

export const LANGUAGES: Record<Language, NumberMarks & { ownName: string }> = {
  en: { ownName: 'English', decimal: '.', group: ',' },
  es: { ownName: 'Español', decimal: ',', group: '.' },
  'pt-BR': { ownName: 'Português (Brasil)', decimal: ',', group: '.' },
  fr: { ownName: 'Français', decimal: ',', group: ' ' },
  de: { ownName: 'Deutsch', decimal: ',', group: '.' },
  id: { ownName: 'Bahasa Indonesia', decimal: ',', group: '.' },
  hi: { ownName: 'हिन्दी', decimal: '.', group: ',' },
};

/** Android before 15 calls Indonesian by its withdrawn code, `in`. */
const baseOf = (tag: string) => tag.toLowerCase().split(/[-_]/)[0]?.replace(/^in$/, 'id');

/** The first of the user's languages that the app speaks. */
export function bestLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGE_CODES.filter((code) => baseOf(code) === baseOf(tag)),
  );
  return spoken[0] ?? 'en';
}
