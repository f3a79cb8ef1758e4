import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Budget } from '../../src/budget/budget';
import { previewChange } from '../../src/budget/preview';
import { useWords } from '../../src/i18n/useWords';
import type { PlanChange } from '../../src/plan/plan';
import { useAppState, useBudget, usePlan } from '../../src/runtime/hooks';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import type { DayTotal } from '../../src/usage/source';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Caption, Eyebrow, Text } from '../ui/Text';

export interface TargetPreviewProps {
  /** Null while there is nothing valid to save. */
  change: PlanChange | null;
  /** Null while they are being read, or could not be. */
  freeDays?: DayTotal[] | null;
  explain?: (after: Budget) => string | null;
}

/** Today's target as it will be once a change is saved. */
export function TargetPreview({ change, freeDays, explain }: TargetPreviewProps) {
  const styles = useStyles();
  const { t, format } = useWords();
  const plan = usePlan();
  const before = useBudget();
  const usage = useAppState(useShallow(({ days, today, zone }) => ({ days, today, zone })));
  const { after, clearsMatch } = previewChange(plan, change ?? {}, usage, freeDays ?? []);

  const [was, willBe] = [before, after].map(
    (budget) => budget && format.amount(budget.today.targetBytes),
  );
  const explanation = change && before && after && explain?.(after);

  return (
    <View style={layout.tightStack}>
      <View aria-live="polite" style={styles.panel}>
        <Eyebrow>
          {t(was === willBe && freeDays !== null ? 'today.target' : 'preview.title')}
        </Eyebrow>
        {was && willBe && freeDays !== null ? (
          <View style={layout.spread}>
            <Text testID="new-target" variant="figure" color="accent">
              {willBe}
            </Text>
            {was !== willBe && <Caption>{t('preview.was', { amount: was })}</Caption>}
          </View>
        ) : (
          <Caption>{t('preview.unknown')}</Caption>
        )}
        {typeof explanation === 'string' && <Caption>{explanation}</Caption>}
      </View>
      {clearsMatch && <Notice tone="warning" text={t('match.willClear')} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
}));
