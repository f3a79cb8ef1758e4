import { View } from 'react-native';

import { fractionOf } from '../../src/amounts/units';
import type { Budget } from '../../src/budget/budget';
import { describeBudget } from '../../src/budget/describe';
import { useWords } from '../../src/i18n/useWords';
import { AmountLine } from '../ui/AmountLine';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Caption, Eyebrow, Text } from '../ui/Text';

const PACE_LOOKS = {
  under: { tone: 'good', icon: 'trending-down-outline' },
  on: { tone: 'accent', icon: 'checkmark-outline' },
  over: { tone: 'over', icon: 'trending-up-outline' },
} as const;

export function CycleCard({ budget }: { budget: Budget }) {
  const words = useWords();
  const { t, format } = words;
  const { cycle, usedBytes, allowanceBytes } = budget;
  const { pace, paceText, cycleSide, cycleLeftAmount } = describeBudget(budget, words);
  const used = fractionOf(usedBytes, allowanceBytes);
  const even = fractionOf(budget.evenShareBytes, allowanceBytes);

  return (
    <Card>
      <View>
        <View style={layout.spread}>
          <Eyebrow>{t('cycle.title')}</Eyebrow>
          <Caption>{t('cycle.renews', { date: format.date(cycle.end) })}</Caption>
        </View>
        <Text testID="cycle-days" variant="section">
          {t('cycle.daysLeft', { count: cycle.daysLeft })}
        </Text>
      </View>
      <View>
        <ProgressBar
          label={t('cycle.progress', { used: format.percent(used), even: format.percent(even) })}
          fraction={used}
          tickFraction={even}
          isOver={budget.standing === 'planUsedUp'}
        />
        <View style={layout.spread}>
          <AmountLine testID="cycle-used" textKey="cycle.used" amount={format.amount(usedBytes)} />
          <AmountLine testID="cycle-left" textKey={`cycle.${cycleSide}`} amount={cycleLeftAmount} />
        </View>
      </View>
      <Notice testID="cycle-pace" {...PACE_LOOKS[pace]} text={paceText} />
    </Card>
  );
}
