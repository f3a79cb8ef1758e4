import { startTransition, useEffect, useState } from 'react';

const BATCH = 8;
/** A virtual list mounts about this many rows, so the rest cost nothing. */
const MOST_MOUNTED = 32;

/** Hands a list its rows a few at a time. It mounts them in one go, which no tap can interrupt. */
export function useInBatches<Item>(items: readonly Item[]): readonly Item[] {
  const [count, setCount] = useState(0);
  const next = items.length === 0 ? 0 : Math.min(count + BATCH, MOST_MOUNTED);
  useEffect(() => startTransition(() => setCount(next)), [next]);
  return count < Math.min(items.length, MOST_MOUNTED) ? items.slice(0, count) : items;
}
