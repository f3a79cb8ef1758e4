import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { View } from 'react-native';
import { fractionOf } from '../../src/amounts/units';
import type { Cycle } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';
import type { AppRow } from '../../src/statistics/appRows';
import { useUidDays } from '../../src/usage/useDetails';
import { layout } from '../ui/layout';
import { MenuCard } from '../ui/MenuCard';
import { ShareBar } from '../ui/ProgressBar';
import { SectionTitle } from '../ui/SectionTitle';
import { Caption } from '../ui/Text';
import { AppIcon } from './AppIcon';
import { cycleCaptions } from './CycleChart';
import { DetailState } from './DetailState';
import { FigureCard } from './FigureCard';
import { PlainChartCard } from './PlainChartCard';
import { Tile } from './Tile';

interface Props {
  row: AppRow;
  cycle: Cycle;
}

function AppDays({ row, cycle }: Props) {
  const { t, format } = useWords();
  const days = useUidDays(row.countedUids, cycle);
  const bars = useMemo(
    () =>
      (days.value ?? [])
        .slice(0, cycle.elapsedDays)
        .map(({ date, bytes }) => ({ bytes, name: format.date(date, 'withWeekday') })),
    [days.value, cycle.elapsedDays, format],
  );
  return (
    <>
      <SectionTitle title={t('app.days')} />
      <DetailState detail={days} />
      <PlainChartCard
        bars={bars}
        slots={cycle.lengthDays}
        captions={cycleCaptions(cycle, format)}
      />
    </>
  );
}

export function AppReport({ row, cycle }: Props) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const { device } = useServices();
  const { packageName, label, free } = row;
  const part = (bytes: number) => ({
    figure: format.amount(bytes),
    detail: format.percent(fractionOf(bytes, row.bytes)),
  });

  return (
    <>
      <FigureCard
        testID="app-total"
        eyebrow={t('stats.total')}
        figure={format.amount(row.bytes)}
        action={<AppIcon kind={row.kind} iconUri={row.iconUri} />}
      >
        <ShareBar fraction={row.fraction} />
        <Caption>{t('app.share', { share: format.percent(row.fraction) })}</Caption>
      </FigureCard>
      {row.kind === 'app' && (
        <View style={layout.grid}>
          <Tile
            testID="app-foreground"
            icon="phone-portrait-outline"
            label={t('app.foreground')}
            {...part(row.foregroundBytes)}
          />
          <Tile
            testID="app-background"
            icon="moon-outline"
            label={t('app.background')}
            {...part(row.bytes - row.foregroundBytes)}
          />
        </View>
      )}
      <AppDays row={row} cycle={cycle} />
      {packageName !== null && (
        <>
          <MenuCard
            icon="options-outline"
            title={t('app.settings')}
            subtitle={t('app.settingsHint')}
            onPress={() => device.openAppInfo(packageName)}
          />
          <MenuCard
            icon="gift-outline"
            title={t(free ? 'app.isFree' : 'app.markFree')}
            subtitle={t(free ? 'app.isFreeHint' : 'app.markFreeHint')}
            onPress={() => navigate('FreeApps', { adding: free ? [] : [{ packageName, label }] })}
          />
        </>
      )}
    </>
  );
}
