import { useState } from 'react';

import { ENTRY_ICONS, EntryCards } from '../../components/extras/EntryCards';
import { Screen } from '../../components/shell/Screen';
import { TextButton } from '../../components/ui/Button';
import { MenuCard } from '../../components/ui/MenuCard';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { reserveOf } from '../../src/budget/ledger';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { entriesIn, entriesOutside } from '../../src/plan/entries';
import { usePlan, useToday } from '../../src/runtime/hooks';
import { useCycleStats } from '../../src/statistics/useCycleStats';

export default function ExtrasScreen({ navigation: { navigate } }: ScreenProps<'Extras'>) {
  const { t, format } = useWords();
  const plan = usePlan();
  const { cycle, carriedBytes } = useCycleStats(useToday());
  const [showsOthers, setShowsOthers] = useState(false);

  const entries = [...plan.topUps, ...plan.bigDays, ...plan.carrierMatches];
  const current = entriesIn(entries, cycle);
  const others = entriesOutside(entries, cycle);
  const status = (isOn: boolean, whenOn: string, whenOff: string) =>
    ({ subtitle: isOn ? whenOn : whenOff, subtitleColor: isOn ? 'good' : 'secondary' }) as const;

  return (
    <Screen title={t('extras.title')} subtitle={t('extras.intro')}>
      <MenuCard
        icon="return-down-forward-outline"
        title={t('rollover.title')}
        {...status(
          plan.rollover,
          t('rollover.on', { amount: format.amount(carriedBytes) }),
          t('rollover.hint'),
        )}
        onPress={() => navigate('Rollover')}
      />
      <MenuCard
        icon="gift-outline"
        title={t('freeApps.title')}
        {...status(
          plan.freeApps.length > 0,
          t('freeApps.on', { count: plan.freeApps.length }),
          t('freeApps.hint'),
        )}
        onPress={() => navigate('FreeApps')}
      />
      <MenuCard
        icon="umbrella-outline"
        title={t('reserve.title')}
        {...status(
          plan.reservePercent > 0,
          t('reserve.on', { amount: format.amount(reserveOf(plan)) }),
          t('reserve.hint'),
        )}
        onPress={() => navigate('Reserve')}
      />

      <SectionTitle title={t('stats.thisCycle')} />
      {(['topUps', 'bigDays'] as const).map((list) => (
        <MenuCard
          key={list}
          icon={ENTRY_ICONS[list]}
          title={t(`entries.${list}.add`)}
          subtitle={t(`entries.${list}.hint`)}
          onPress={() => navigate('Entry', { list })}
        />
      ))}
      <MenuCard
        icon="swap-vertical-outline"
        title={t('match.title')}
        subtitle={t('match.hint')}
        onPress={() => navigate('MatchCarrier')}
      />
      {plan.pack && (
        <MenuCard
          icon="repeat-outline"
          title={t('pack.renewedToday')}
          subtitle={t('pack.hint')}
          onPress={() => navigate('PackRenewed')}
        />
      )}

      {entries.length > 0 && <SectionTitle title={t('extras.logged')} />}
      <EntryCards entries={showsOthers ? entries : current} />
      {others.length > 0 && !showsOthers && (
        <TextButton label={t('extras.showOthers')} onPress={() => setShowsOthers(true)} />
      )}
    </Screen>
  );
}
