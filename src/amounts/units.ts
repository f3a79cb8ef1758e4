export const MB = 1024 ** 2;
export const GB = 1024 ** 3;

export const UNITS = ['MB', 'GB'] as const;
export type Unit = (typeof UNITS)[number];

export const UNIT_BYTES: Record<Unit, number> = { MB, GB };

/** The most that a plan, or a cycle with its extras, may hold. */
export const LIMIT_BYTES = 10_000 * GB;

export interface RoundedAmount {
  value: number;
  unit: Unit;
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

export function totalBytes(items: readonly { bytes: number }[]): number {
  return sumOf(items, (item) => item.bytes);
}

/** How much of `whole` a part fills, from 0 to 1. */
export function fractionOf(part: number, whole: number): number {
  return whole > 0 ? Math.min(1, Math.max(0, part / whole)) : 0;
}

/** The size of an amount in a unit, rounded half up to one decimal. */
export function roundIn(bytes: number, unit: Unit): RoundedAmount {
  return { value: Math.round((Math.abs(bytes) * 10) / UNIT_BYTES[unit]) / 10, unit };
}

export function roundAmount(bytes: number): RoundedAmount {
  const megabytes = roundIn(bytes, 'MB');
  return megabytes.value < 1024 ? megabytes : roundIn(bytes, 'GB');
}

/** A gap to a budget never reads as zero, and on a GB plan it stays in GB from 0.1 GB up. */
export function roundDifference(bytes: number, planUnit: Unit): RoundedAmount {
  if (planUnit === 'GB' && roundIn(bytes, 'MB').value >= 102.4) return roundIn(bytes, 'GB');
  return roundAmount(Math.max(Math.abs(bytes), MB / 10));
}
