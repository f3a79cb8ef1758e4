import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { DateRange } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import type { AppRow } from '../../src/statistics/appRows';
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
  /** Leaves the list out, for days that are known to hold nothing. */
  withoutApps?: boolean;
}

/** A report on some days that ends in their apps. A search puts the report away to make room. */
export function AppsScreen({
  range,
  withoutApps,
  subtitle,
  children,
  ...header
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const apps = useAppRows(range);
  const list = useRef<FlashListRef<AppRow>>(null);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const rows = withoutApps ? [] : searchApps(apps.value ?? [], query ?? '');

  function toggleSearch() {
    list.current?.scrollToTop({ animated: false });
    setQuery(isSearching ? null : '');
  }

  return (
    <ListScreen
      ref={list}
      {...header}
      subtitle={<Freshness of={subtitle} />}
      items={rows}
      keyOf={(row) => String(row.uid)}
      renderRow={(row) => <AppUsageRow testID="app-row" row={row} date={range.start} />}
    >
      <Rise style={isSearching ? styles.putAway : layout.stack}>{children}</Rise>
      {!withoutApps && (
        <>
          <SectionTitle title={t('apps.title')}>
            {apps.status === 'loading' && rows.length > 0 && <Spinner />}
            {(isSearching || rows.length > 0) && (
              <BareIconButton
                icon={isSearching ? 'close' : 'search-outline'}
                label={t(isSearching ? 'apps.closeSearch' : 'apps.search')}
                onPress={toggleSearch}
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

const styles = StyleSheet.create({ putAway: { display: 'none' } });
