import { Screen } from '../../components/shell/Screen';
import { TextButton } from '../../components/ui/Button';
import { InsightCard } from '../../components/ui/InsightCard';
import { WidgetOffer } from '../../components/widgets/WidgetOffer';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';

export default function WidgetsScreen() {
  const { t } = useWords();
  const { device } = useServices();
  return (
    <Screen title={t('widgets.title')} subtitle={t('widgets.intro')}>
      <WidgetOffer kind="ring" />
      <WidgetOffer kind="overview" />
      <InsightCard
        icon="battery-half-outline"
        title={t('widgets.stuck')}
        body={t('widgets.stuckBody')}
      >
        <TextButton label={t('widgets.battery')} onPress={() => device.openBatterySettings()} />
      </InsightCard>
    </Screen>
  );
}
