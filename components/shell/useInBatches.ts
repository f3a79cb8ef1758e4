import { startTransition, useDeferredValue, useEffect, useState } from 'react';

const BATCH = 4;
const BEFORE_SCROLLING = 16;

/**
 * Left alone, a list mounts some twenty rows in one go, even under a header that fills the screen,
 * and no tap can interrupt that. So it gets a few at a time, and the rest once its end is near.
 */
export function useInBatches<Item>(items: readonly Item[]) {
  const [wanted, setWanted] = useState(0);
  // Deferred like the chart above the rows, which would otherwise wait for every batch.
  const count = useDeferredValue(wanted);
  const hasMore = count < items.length;
  const isFilling = hasMore && count < BEFORE_SCROLLING;

  if (items.length === 0 && wanted > 0) setWanted(0);
  useEffect(() => {
    if (isFilling) startTransition(() => setWanted(count + BATCH));
  }, [isFilling, count]);

  return {
    data: hasMore ? items.slice(0, count) : items,
    onEndReached: hasMore && !isFilling ? () => setWanted(Infinity) : undefined,
    onEndReachedThreshold: 1,
  };
}
