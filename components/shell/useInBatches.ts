import { startTransition, useDeferredValue, useEffect, useLayoutEffect, useState } from 'react';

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
  const isFilling = count < Math.min(items.length, BEFORE_SCROLLING);

  if (items.length === 0 && wanted > 0) setWanted(0);
  useEffect(() => {
    if (isFilling) startTransition(() => setWanted(count + BATCH));
  }, [isFilling, count]);

  // The list takes in new data as it renders, and asks for missing rows if React drops that render.
  const [data, setData] = useState<Item[]>([]);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- a render from here is never dropped
  useLayoutEffect(() => setData(items.slice(0, count)), [items, count]);

  const holdsBack = data.length >= BEFORE_SCROLLING && data.length < items.length;
  return {
    data,
    onEndReached: holdsBack ? () => setWanted(Infinity) : undefined,
    onEndReachedThreshold: 1,
  };
}
