import { startTransition, useOptimistic } from 'react';

import { useWords } from '../../src/i18n/useWords';
import { Segmented } from '../ui/Segmented';

export type ShownCycle = 'this' | 'last';

interface Props {
  value: ShownCycle;
  onChange: (value: ShownCycle) => void;
}

/** It moves at once, and the report follows without holding up the next tap. */
export function CyclePicker({ value, onChange }: Props) {
  const { t } = useWords();
  const [picked, setPicked] = useOptimistic(value);
  return (
    <Segmented
      label={t('cycle.title')}
      options={[
        { value: 'this', label: t('stats.thisCycle') },
        { value: 'last', label: t('stats.lastCycle'), testID: 'show-last-cycle' },
      ]}
      value={picked}
      onChange={(cycle) =>
        startTransition(() => {
          setPicked(cycle);
          onChange(cycle);
        })
      }
    />
  );
}
