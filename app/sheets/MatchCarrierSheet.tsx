import { useState } from 'react';

import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { AmountField, useAmountInput } from '../../components/plan/AmountField';
import { Notice } from '../../components/ui/Notice';
import { Segmented } from '../../components/ui/Segmented';
import { Caption } from '../../components/ui/Text';
import type { Budget } from '../../src/budget/budget';
import { matchCarrier } from '../../src/budget/carrierMatch';
import { cycleOn } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import { latestIn, withoutEntry } from '../../src/plan/entries';
import { CARRIER_FIGURES } from '../../src/plan/plan';
import { useBudget, usePlan, useRuntime, useToday } from '../../src/runtime/hooks';
import { selectBudget } from '../../src/runtime/state';

export default function MatchCarrierSheet() {
  const { t, format } = useWords();
  const { refresh, store } = useRuntime();
  const plan = usePlan();
  const today = useToday();
  const budget = useBudget();
  const [earlier] = useState(latestIn(plan.carrierMatches, cycleOn(plan, today)));
  const [figure, setFigure] = useState(earlier?.figure ?? 'left');
  // It starts empty even over an earlier match, whose figure the carrier has moved on from.
  const amount = useAmountInput(undefined, { allowZero: true });

  const against = (counted: Budget | null) =>
    counted && amount.bytes !== undefined ? matchCarrier(counted, figure, amount.bytes) : null;
  const match = against(budget);
  const figures = budget && {
    used: format.amount(budget.usedBytes),
    allowance: format.amount(budget.allowanceBytes),
  };

  async function againstFreshRead() {
    await refresh();
    return against(selectBudget(store.getState()))?.value ?? null;
  }

  return (
    <ChangeSheet
      title={t('match.title')}
      intro={t('match.intro')}
      holdsInput={amount.isEdited}
      change={match?.value ?? null}
      finalChange={againstFreshRead}
      removal={earlier && withoutEntry(plan, 'carrierMatches', earlier.id)}
    >
      <Segmented
        label={t('match.title')}
        options={CARRIER_FIGURES.map((value) => ({ value, label: t(`match.figure.${value}`) }))}
        value={figure}
        onChange={setFigure}
      />
      <AmountField
        {...amount.field}
        label={t(`match.amount.${figure}`)}
        error={figures && match?.problem ? t(`match.${match.problem}`, figures) : undefined}
      />
      {figures ? (
        <Caption>{t('match.counted', figures)}</Caption>
      ) : (
        <Notice role="alert" tone="warning" text={t('match.needsRead')} />
      )}
    </ChangeSheet>
  );
}
