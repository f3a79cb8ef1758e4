import type { SimulatedApp } from './traffic';

interface Habit {
  app: SimulatedApp;
  /** Its part of an ordinary day's data. */
  weight: number;
  /** How likely it is to be used on a given day, and how much of that is in the background. */
  chance: number;
  backgroundShare: number;
}

function icon(color: string, path: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><path fill="${color}" d="M0 0h40v40H0z"/><path fill="#fff" fill-rule="evenodd" d="${path}"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

const DISC = 'M20 10a10 10 0 1 0 .1 0z';

// Every name here is invented.
const FAVOURITES = [
  ['Streamly', '#D9484A', 'M14 11l16 9-16 9z', 0.42, 0.95, 0.04],
  ['Chatter', '#3B82D6', 'M20 10a10 10 0 1 1-5 18.6L10 30l1.4-5A10 10 0 0 1 20 10z', 0.18, 1, 0.3],
  ['Wayfinder', '#2E9560', 'M30 10L10 19l9 2 2 9z', 0.1, 0.8, 0.15],
  ['Pixelpost', '#B5479B', `${DISC}M20 15a5 5 0 1 0 .1 0z`, 0.12, 0.9, 0.2],
  ['Tunebox', '#E0822B', 'M11 18h4v11h-4zM18 11h4v18h-4zM25 15h4v14h-4z', 0.09, 0.8, 0.7],
  ['Webwren', '#5B5BD6', `${DISC}M25 15l-7 3-3 7 7-3z`, 0.07, 1, 0.05],
  ['Postroom', '#1F8FA8', 'M10 13h20l-10 8zM10 16l10 8 10-8v12H10z', 0.02, 1, 0.8],
  ['Skycast', '#D9A521', 'M20 13a7 7 0 1 0 .1 0z', 0.005, 1, 0.9],
] as const;

const FIRST_HALVES = 'Coin Leaf Tide Moon Fern Kite Plum Snow Reed Dusk Pine Wave'.split(' ');
const SECOND_HALVES = 'notes bank quest fit cart ride scan cast'.split(' ');

function seldomUsed(index: number) {
  const round = Math.floor(index / (FIRST_HALVES.length * SECOND_HALVES.length));
  const first = FIRST_HALVES[index % FIRST_HALVES.length];
  const second = SECOND_HALVES[Math.floor(index / FIRST_HALVES.length) % SECOND_HALVES.length];
  const label = `${first}${second}${round ? ` ${round + 1}` : ''}`;
  return [
    label,
    `hsl(${(index * 47) % 360} 45% 45%)`,
    'M20 10l10 10-10 10-10-10z',
    0.003,
    0.15,
    0.5,
  ] as const;
}

export function sampleHabits(appCount: number): Habit[] {
  return Array.from({ length: appCount }, (_, index) => {
    const [label, color, path, weight, chance, backgroundShare] =
      FAVOURITES[index] ?? seldomUsed(index - FAVOURITES.length);
    const packageName = `example.${label.toLowerCase().replace(' ', '')}`;
    const app = { uid: 10_100 + index, packageName, label, iconUri: icon(color, path) };
    return { app, weight, chance, backgroundShare };
  });
}
