import { seededRandom } from '../../dev/phone/random';

export function createDice(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const pick = (items) => items[between(0, items.length - 1)];
  const chance = (probability) => random() < probability;
  return {
    between,
    pick,
    chance,
    some: (items, probability = 0.5) => items.filter(() => chance(probability)),
  };
}
