import { useNavigation } from '@react-navigation/native';

import { cycleOn } from '../../src/calendar/cycle';
import { contains, daysBetween } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import type { DatedList } from '../../src/plan/entries';
import type { CarrierMatch, Entry } from '../../src/plan/plan';
import { usePlan, useToday } from '../../src/runtime/hooks';
import { MenuCard } from '../ui/MenuCard';

export const ENTRY_ICONS = { topUps: 'add-outline', bigDays: 'airplane-outline' } as const;

function DatedEntryCard({ list, entry }: { list: DatedList; entry: Entry }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  return (
    <MenuCard
      icon={ENTRY_ICONS[list]}
      title={t(`entries.${list}.row`, { amount: format.amount(entry.bytes) })}
      subtitle={format.date(entry.date, 'withYear')}
      onPress={() => navigation.navigate('Entry', { list, id: entry.id })}
    />
  );
}

/** This cycle's match is redone against a fresh read. Another cycle's has its figure corrected. */
function CarrierMatchCard({ match }: { match: CarrierMatch }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const plan = usePlan();
  const isCurrent = contains(cycleOn(plan, useToday()), match.date);

  return (
    <MenuCard
      icon="swap-vertical-outline"
      title={t(`match.row.${match.figure}`, { amount: format.amount(match.bytes) })}
      subtitle={t('match.rowDetail', {
        date: format.date(match.date),
        amount: format.signed(match.gapBytes),
      })}
      testID={isCurrent ? undefined : 'past-match'}
      onPress={() =>
        isCurrent
          ? navigation.navigate('MatchCarrier')
          : navigation.navigate('PastMatch', { match })
      }
    />
  );
}

/** Some of the plan's entries, newest first. */
export function EntryCards({ entries }: { entries: (Entry | CarrierMatch)[] }) {
  const { topUps } = usePlan();
  return [...entries]
    .sort((a, b) => daysBetween(a.date, b.date))
    .map((entry) =>
      'gapBytes' in entry ? (
        <CarrierMatchCard key={entry.id} match={entry} />
      ) : (
        <DatedEntryCard
          key={entry.id}
          list={topUps.includes(entry) ? 'topUps' : 'bigDays'}
          entry={entry}
        />
      ),
    );
}
