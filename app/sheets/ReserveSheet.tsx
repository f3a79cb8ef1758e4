import { useState } from 'react';

import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { NumberField } from '../../components/ui/Field';
import { Segmented } from '../../components/ui/Segmented';
import { reserveOf } from '../../src/budget/ledger';
import { useWords } from '../../src/i18n/useWords';
import { MAX_RESERVE_PERCENT } from '../../src/plan/plan';
import { parseReservePercent } from '../../src/plan/planDraft';
import { usePlan } from '../../src/runtime/hooks';

const PRESETS = [0, 5, 7, 10];

export default function ReserveSheet() {
  const { t, format } = useWords();
  const plan = usePlan();
  const [text, setText] = useState(String(plan.reservePercent).replace('.', format.marks.decimal));
  const reservePercent = parseReservePercent(text, format.marks);

  return (
    <ChangeSheet
      title={t('reserve.title')}
      intro={t('reserve.intro')}
      holdsInput={reservePercent !== plan.reservePercent}
      change={reservePercent === null ? null : { reservePercent }}
      explain={(after) =>
        reservePercent ? t('reserve.on', { amount: format.amount(reserveOf(after.plan)) }) : null
      }
    >
      <Segmented
        label={t('reserve.title')}
        options={PRESETS.map((value) => ({
          value,
          label: value ? format.percent(value / 100) : t('common.off'),
        }))}
        value={reservePercent}
        onChange={(value) => setText(String(value))}
      />
      <NumberField
        testID="reserve-percent"
        label={t('reserve.percent')}
        value={text}
        onChangeText={setText}
        error={
          reservePercent === null ? t('reserve.bad', { limit: MAX_RESERVE_PERCENT }) : undefined
        }
      />
    </ChangeSheet>
  );
}
