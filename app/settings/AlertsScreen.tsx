import { useEffect, useState } from 'react';

import { Screen } from '../../components/shell/Screen';
import { useSave } from '../../components/shell/useSave';
import { TextButton } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { InsightCard } from '../../components/ui/InsightCard';
import { SwitchCard } from '../../components/ui/SwitchCard';
import { ALERT_KINDS, isDaily, type AlertKind } from '../../src/alerts/alerts';
import { useWords } from '../../src/i18n/useWords';
import { useAppState, useServices } from '../../src/runtime/hooks';

const ICONS: Record<AlertKind, IconName> = {
  nearTarget: 'speedometer-outline',
  overTarget: 'trending-up-outline',
  nearPlan: 'hourglass-outline',
  planUsedUp: 'ban-outline',
};

export default function AlertsScreen() {
  const { t } = useWords();
  const { notifier, lifecycle } = useServices();
  const { savePreferences } = useSave();
  const switchedOn = useAppState((state) => state.preferences.alerts);
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    const check = () => void notifier.hasPermission().then(setIsAllowed);
    check();
    return lifecycle.onVisibilityChange(check);
  }, [notifier, lifecycle]);

  async function setAlert(kind: AlertKind, on: boolean) {
    if (on) setIsAllowed(await notifier.requestPermission());
    await savePreferences(({ alerts }) => ({
      alerts: ALERT_KINDS.filter((each) => (each === kind ? on : alerts.includes(each))),
    }));
  }

  return (
    <Screen title={t('alerts.title')} subtitle={t('alerts.intro')}>
      {!isAllowed && switchedOn.length > 0 && (
        <InsightCard
          tone="warning"
          icon="notifications-off-outline"
          title={t('alerts.refused')}
          body={t('alerts.refusedBody')}
        >
          <TextButton label={t('alerts.allow')} onPress={() => notifier.openSettings()} />
        </InsightCard>
      )}
      {ALERT_KINDS.map((kind) => (
        <SwitchCard
          key={kind}
          icon={ICONS[kind]}
          title={t(`alerts.names.${kind}`)}
          subtitle={t(isDaily(kind) ? 'alerts.oncePerDay' : 'alerts.oncePerCycle')}
          on={switchedOn.includes(kind)}
          onChange={(on) => void setAlert(kind, on)}
        />
      ))}
      <InsightCard icon="time-outline" title={t('alerts.late')} body={t('alerts.lateBody')} />
    </Screen>
  );
}
