import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { singleDay } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { useToday } from '../../src/runtime/hooks';
import { useAppRows } from '../../src/usage/useDetails';
import { AppUsageRow } from '../statistics/AppUsageRow';
import { DetailState } from '../statistics/DetailState';
import { TextButton } from '../ui/Button';
import { CardSlice } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

const SHOWN = 3;

export function TopApps() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const date = useToday();
  const apps = useAppRows(singleDay(date));
  const rows = apps.value?.slice(0, SHOWN) ?? [];

  return (
    <>
      <SectionTitle title={t('today.topApps')}>
        <TextButton label={t('today.seeAll')} onPress={() => navigate('Day', { date })} />
      </SectionTitle>
      <View>
        <DetailState detail={apps} emptyText={t('today.noApps')} />
        {rows.map((row, index) => (
          <CardSlice key={row.uid} index={index} count={rows.length}>
            <AppUsageRow testID="top-app" row={row} date={date} />
          </CardSlice>
        ))}
      </View>
    </>
  );
}
