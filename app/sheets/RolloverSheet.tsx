import { useState } from 'react';

import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { AmountField, useAmountInput } from '../../components/plan/AmountField';
import { SwitchCard } from '../../components/ui/SwitchCard';
import { Caption } from '../../components/ui/Text';
import { LIMIT_BYTES } from '../../src/amounts/units';
import { unusedBefore } from '../../src/budget/rollover';
import { cycleOn } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import { latestIn, nextEntryId, roomFor, withCarried } from '../../src/plan/entries';
import { useAppState, usePlan, useToday } from '../../src/runtime/hooks';

export default function RolloverSheet() {
  const { t, format } = useWords();
  const plan = usePlan();
  const today = useToday();
  const cycle = cycleOn(plan, today);
  const unused = useAppState(({ days }) => unusedBefore(plan, days, cycle));
  const [rollover, setRollover] = useState(plan.rollover);
  const own = latestIn(plan.carriedOverrides, cycle);
  const amount = useAmountInput(own?.bytes, { allowZero: true });

  const isAutomatic = !rollover || amount.field.value.trim() === '';
  const bytes = isAutomatic ? null : amount.bytes;
  const room = roomFor(plan, 'topUps', { id: nextEntryId(plan), date: today }, 0);
  const limits = { room: format.amount(room), limit: format.brief(LIMIT_BYTES) };
  const error = bytes && bytes > room ? t('entries.topUps.tooMuch', limits) : undefined;

  return (
    <ChangeSheet
      title={t('rollover.title')}
      intro={t('rollover.intro')}
      holdsInput={amount.isEdited}
      change={
        bytes === undefined || error ? null : { rollover, ...withCarried(plan, today, bytes) }
      }
    >
      <SwitchCard
        icon="return-down-forward-outline"
        title={t('rollover.switch')}
        subtitle={
          unused === null
            ? t('rollover.unknown')
            : t('rollover.unused', { amount: format.amount(unused) })
        }
        on={rollover}
        onChange={setRollover}
      />
      {rollover && (
        <>
          <AmountField
            {...amount.field}
            label={t('rollover.own')}
            problem={isAutomatic ? undefined : amount.field.problem}
            error={error}
          />
          <Caption>{t('rollover.ownHint')}</Caption>
        </>
      )}
    </ChangeSheet>
  );
}
