import { useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { DateRange } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { searchApps } from '../../src/statistics/searchApps';
import { useAppRows } from '../../src/usage/useDetails';
import { ListScreen } from '../shell/ListScreen';
import type { HeaderProps } from '../shell/Screen';
import { Freshness } from '../today/Freshness';
import { BareIconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Rise } from '../ui/Rise';
import { SearchInput } from '../ui/SearchInput';
import { SectionTitle } from '../ui/SectionTitle';
import { Spinner } from '../ui/Spinner';
import { AppUsageRow } from './AppUsageRow';
import { DetailState } from './DetailState';

interface Props extends HeaderProps {
  subtitle: string;
  range: DateRange;
  /** A control that picks the range. It stays while the report under it is replaced. */
  picker?: ReactNode;
  /** Leaves the list out, for days that are known to hold nothing. */
  withoutApps?: boolean;
}

/** A report on some days that ends in their apps. A search puts the report away to make room. */
export function AppsScreen({
  range,
  picker,
  withoutApps,
  subtitle,
  children,
  ...header
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const apps = useAppRows(range);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  // The old report goes at once, and the new one is rendered without holding up the tap.
  const isReady = useDeferredValue(range.start) === range.start;
  // The rows start below the first screenful, so they wait for the report.
  const showsApps = useDeferredValue(isReady, false) && isReady && !withoutApps;
  const rows = showsApps ? searchApps(apps.value ?? [], query ?? '') : [];

  return (
    <ListScreen
      // A new list starts at its top, where the search field is.
      key={String(isSearching)}
      {...header}
      subtitle={<Freshness of={subtitle} />}
      items={rows}
      keyOf={(row) => String(row.uid)}
      renderRow={(row) => <AppUsageRow testID="app-row" row={row} date={range.start} />}
    >
      {!isSearching && picker}
      {!isSearching && isReady && <Rise style={layout.stack}>{children}</Rise>}
      {showsApps && (
        <>
          <SectionTitle title={t('apps.title')}>
            {apps.status === 'loading' && rows.length > 0 && <Spinner />}
            {(isSearching || rows.length > 0) && (
              <BareIconButton
                icon={isSearching ? 'close' : 'search-outline'}
                label={t(isSearching ? 'apps.closeSearch' : 'apps.search')}
                onPress={() => setQuery(isSearching ? null : '')}
              />
            )}
          </SectionTitle>
          {isSearching && <SearchInput autoFocus value={query} onChangeText={setQuery} />}
          <DetailState
            detail={{ ...apps, value: rows }}
            emptyText={t(query ? 'apps.noMatch' : 'apps.none')}
          />
        </>
      )}
    </ListScreen>
  );
}
