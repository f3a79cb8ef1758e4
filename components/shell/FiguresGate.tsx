import type { ReactNode } from 'react';

import { useWords } from '../../src/i18n/useWords';
import { useAppState } from '../../src/runtime/hooks';
import { selectBudget } from '../../src/runtime/state';
import { AccessCard } from '../today/AccessCard';
import { LoadingCard } from '../ui/StateCard';
import { Screen } from './Screen';

/** Why there are no figures: access is off, or the first read of the day is under way. */
export function NoFigures() {
  const { t } = useWords();
  const hasAccess = useAppState(({ access }) => access === 'granted');
  return hasAccess ? <LoadingCard text={t('freshness.reading')} /> : <AccessCard />;
}

/** Shows a screen of figures only while there are true ones to show. */
export function FiguresGate({ title, children }: { title: string; children: ReactNode }) {
  const hasFigures = useAppState((state) => selectBudget(state) !== null);
  if (hasFigures) return children;
  return (
    <Screen title={title}>
      <NoFigures />
    </Screen>
  );
}
