import { useNavigation } from '@react-navigation/native';

import type { Budget } from '../../src/budget/budget';
import { useWords } from '../../src/i18n/useWords';
import { useAppState } from '../../src/runtime/hooks';
import { useSave } from '../shell/useSave';
import { TextButton } from '../ui/Button';
import { InsightCard } from '../ui/InsightCard';

/** Undefined once the card has been dismissed. */
function useDismiss(card: string) {
  const { savePreferences } = useSave();
  const isDismissed = useAppState(({ preferences }) => preferences.dismissedCards.includes(card));
  const dismiss = () =>
    void savePreferences(({ dismissedCards }) => ({ dismissedCards: [...dismissedCards, card] }));
  return isDismissed ? undefined : dismiss;
}

/** A prepaid pack renews when it is paid for, which may not be when it was due. */
export function PackRenewalPrompt({ budget: { plan, cycle, today } }: { budget: Budget }) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const { savePlan } = useSave();
  const { pack } = plan;
  if (!pack || pack.confirmedOn >= cycle.start) return null;

  const confirm = () => void savePlan({ pack: { ...pack, confirmedOn: today.date } });
  return (
    <InsightCard
      icon="repeat-outline"
      title={t('pack.question', { date: format.date(cycle.start) })}
      body={t('pack.questionBody')}
      onDismiss={confirm}
    >
      <TextButton label={t('pack.yes')} onPress={confirm} />
      {today.date !== cycle.start && (
        <TextButton label={t('pack.renewedToday')} onPress={() => navigate('PackRenewed')} />
      )}
    </InsightCard>
  );
}

export function MidCyclePrompt({ budget: { plan, cycle, usedBytes } }: { budget: Budget }) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const dismiss = useDismiss('midCycle');
  if (!dismiss || plan.setUpOn <= cycle.start || plan.carrierMatches.length > 0) return null;

  return (
    <InsightCard
      icon="swap-vertical-outline"
      title={t('prompts.midCycle', {
        amount: format.amount(usedBytes),
        date: format.date(cycle.start),
      })}
      body={t('prompts.midCycleBody')}
      onDismiss={dismiss}
    >
      <TextButton label={t('prompts.midCycleAction')} onPress={() => navigate('MatchCarrier')} />
    </InsightCard>
  );
}

export function WidgetsAndAlertsPrompt() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const dismiss = useDismiss('widgetsAndAlerts');
  if (!dismiss) return null;

  return (
    <InsightCard
      icon="grid-outline"
      title={t('prompts.glance')}
      body={t('prompts.glanceBody')}
      onDismiss={dismiss}
    >
      <TextButton label={t('prompts.addWidget')} onPress={() => navigate('Widgets')} />
      <TextButton label={t('prompts.setAlerts')} onPress={() => navigate('Alerts')} />
    </InsightCard>
  );
}
