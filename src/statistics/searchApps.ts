const LATIN_ACCENTS_AND_SPACES = /[\u0300-\u036f\s]/g;

const fold = (text: string) =>
  text.normalize('NFD').replace(LATIN_ACCENTS_AND_SPACES, '').toLowerCase();

/** Ignores case, spaces and accents. */
export function searchApps<App extends { label: string }>(apps: App[], query: string): App[] {
  const wanted = fold(query);
  return wanted ? apps.filter((app) => fold(app.label).includes(wanted)) : apps;
}
