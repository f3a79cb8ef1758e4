import { useState } from 'react';

import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { AmountField, useAmountInput } from '../../components/plan/AmountField';
import { DateField } from '../../components/ui/DateField';
import { Notice } from '../../components/ui/Notice';
import { LIMIT_BYTES } from '../../src/amounts/units';
import type { Budget } from '../../src/budget/budget';
import { bigDayOutlook } from '../../src/budget/preview';
import { addDays, contains } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { datesOpenTo, nextEntryId, roomFor, withEntry, withoutEntry } from '../../src/plan/entries';
import { usePlan, useToday } from '../../src/runtime/hooks';
import { useCycleStats } from '../../src/statistics/useCycleStats';

/** Adds or edits a top-up or a big day: both are an amount with a date. */
export default function EntrySheet({ route }: ScreenProps<'Entry'>) {
  const { t, format } = useWords();
  const { list } = route.params;
  const plan = usePlan();
  const today = useToday();
  const [edited] = useState(plan[list].find(({ id }) => id === route.params.id));
  const [id] = useState(edited?.id ?? nextEntryId(plan));
  const [date, setDate] = useState(edited?.date ?? today);
  const amount = useAmountInput(edited?.bytes);
  const { carriedBytes } = useCycleStats(edited?.date ?? today);

  const entry = { id, date, bytes: amount.bytes ?? 0 };
  const open = datesOpenTo(plan, list, today, edited);
  const span = { from: format.date(open.start), to: format.date(addDays(open.end, -1)) };
  const room = roomFor(plan, list, entry, carriedBytes);
  const limits = { room: format.amount(room), limit: format.brief(LIMIT_BYTES) };
  const amountError = entry.bytes > room ? t(`entries.${list}.tooMuch`, limits) : undefined;
  const dateError = contains(open, date) ? undefined : t('entries.badDate', span);
  const isIdle = list === 'bigDays' && plan.mode === 'fixed';
  const isValid = amount.bytes !== undefined && !amountError && !dateError && !isIdle;

  function explain(after: Budget) {
    const when = format.date(date);
    if (list === 'topUps') return date > today ? t('entries.topUps.later', { date: when }) : null;
    if (date < today) return null;
    const { ordinaryBytes, bigDayBytes } = bigDayOutlook(after, date);
    return t('entries.bigDays.outlook', {
      date: when,
      big: format.amount(bigDayBytes),
      ordinary: format.amount(ordinaryBytes),
    });
  }

  return (
    <ChangeSheet
      title={t(`entries.${list}.${edited ? 'edit' : 'add'}`)}
      intro={t(`entries.${list}.intro`, { date: span.to })}
      holdsInput={amount.isEdited}
      change={isValid ? withEntry(plan, list, entry) : null}
      explain={explain}
      removal={edited && withoutEntry(plan, list, id)}
    >
      {isIdle && <Notice tone="warning" text={t('entries.bigDays.needsAdaptive')} />}
      <AmountField {...amount.field} label={t(`entries.${list}.amount`)} error={amountError} />
      <DateField
        label={t('entries.date')}
        value={date}
        onChange={setDate}
        suggested={open}
        error={dateError}
      />
    </ChangeSheet>
  );
}
