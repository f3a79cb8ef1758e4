import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { AmountField, useAmountInput } from '../../components/plan/AmountField';
import { correctMatch } from '../../src/budget/carrierMatch';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { withoutEntry } from '../../src/plan/entries';
import { usePlan } from '../../src/runtime/hooks';
import { useCycleStats } from '../../src/statistics/useCycleStats';

/** Corrects or removes the carrier's figure of another cycle. */
export default function PastMatchSheet({ route }: ScreenProps<'PastMatch'>) {
  const { t, format } = useWords();
  const { match } = route.params;
  const plan = usePlan();
  const { allowanceBytes } = useCycleStats(match.date);
  const amount = useAmountInput(match.bytes, { allowZero: true });
  const corrected =
    amount.bytes === undefined ? null : correctMatch(plan, match, amount.bytes, allowanceBytes);
  const allowance = format.amount(allowanceBytes);

  return (
    <ChangeSheet
      title={t('match.title')}
      intro={format.date(match.date, 'withYear')}
      holdsInput={amount.isEdited}
      change={corrected?.value ?? null}
      removal={withoutEntry(plan, 'carrierMatches', match.id)}
    >
      <AmountField
        {...amount.field}
        label={t(`match.figure.${match.figure}`)}
        error={corrected?.problem && t(`match.${corrected.problem}`, { allowance })}
      />
    </ChangeSheet>
  );
}
