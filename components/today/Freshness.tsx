import { useWords } from '../../src/i18n/useWords';
import { useAppState, useRuntime } from '../../src/runtime/hooks';
import { selectAgeMs, selectBudget, selectIsLive } from '../../src/runtime/state';
import { IconButton } from '../ui/Button';

/** A subtitle that goes on to say how far the figures below it can be trusted. */
export function Freshness({ of, alsoWhenLive }: { of: string; alsoWhenLive?: boolean }) {
  const { t, format } = useWords();
  const text = useAppState((state) => {
    if (!selectBudget(state)) return null;
    const age = format.age(selectAgeMs(state));
    if (!selectIsLive(state)) return t('freshness.notLive', { age });
    return alsoWhenLive ? t('freshness.live', { age }) : null;
  });
  return text ? `${of} · ${text}` : of;
}

export function RefreshButton() {
  const { t } = useWords();
  const { refresh } = useRuntime();
  return (
    <IconButton
      icon="refresh-outline"
      label={t('today.refresh')}
      busy={useAppState((state) => state.reading)}
      onPress={() => void refresh('wholeCycle')}
    />
  );
}
