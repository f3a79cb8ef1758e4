import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useSaveAndLeave } from '../../components/extras/ChangeSheet';
import { FreeAppRow, PickedAppsContext } from '../../components/extras/FreeAppRow';
import { FreeAppsPreview } from '../../components/extras/FreeAppsPreview';
import { ListScreen } from '../../components/shell/ListScreen';
import { useToast } from '../../components/shell/Toast';
import { DetailState } from '../../components/statistics/DetailState';
import { Button } from '../../components/ui/Button';
import { useKeyboardShown } from '../../components/ui/keyboard';
import { useLargeText } from '../../components/ui/LargeText';
import { Notice } from '../../components/ui/Notice';
import { SearchInput } from '../../components/ui/SearchInput';
import { withFreeApps } from '../../src/budget/rollover';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { freeAppChoices, type FreeAppChoice } from '../../src/plan/freeAppChoices';
import { isFreeApp } from '../../src/plan/plan';
import { useDays, usePlan, useToday } from '../../src/runtime/hooks';
import { searchApps } from '../../src/statistics/searchApps';
import { useInstalledApps } from '../../src/usage/useInstalledApps';

function useWarnBeforeLeaving(isUnsaved: boolean) {
  const { t } = useWords();
  const toast = useToast();
  const [warned, setWarned] = useState(false);
  usePreventRemove(isUnsaved && !warned, () => {
    setWarned(true);
    toast({ tone: 'warning', text: t('common.unsaved'), isBrief: true });
  });
}

export default function FreeAppsScreen({ route }: ScreenProps<'FreeApps'>) {
  const { t } = useWords();
  const plan = usePlan();
  const installed = useInstalledApps();
  const { saving, saveAndLeave } = useSaveAndLeave();
  const isLargeText = useLargeText();
  const isCramped = useKeyboardShown() || isLargeText;

  const [atFirst] = useState([...plan.freeApps, ...(route.params?.adding ?? [])]);
  const [freeApps, setFreeApps] = useState(atFirst);
  const [query, setQuery] = useState('');
  const isPicked = (app: { packageName: string }) => isFreeApp({ freeApps }, app.packageName);
  const isChanged = freeApps.length !== plan.freeApps.length || !plan.freeApps.every(isPicked);

  const choices = useMemo(
    () => (installed.value ? freeAppChoices(installed.value, atFirst) : []),
    [installed.value, atFirst],
  );
  const picked = useMemo(
    () => choices.filter(({ packageName }) => isFreeApp({ freeApps }, packageName)),
    [choices, freeApps],
  );
  const found = searchApps(choices, query);
  const change = withFreeApps(plan, useDays(), useToday(), freeApps);
  const preview = isChanged && installed.value && (
    <FreeAppsPreview picked={picked} change={change} />
  );
  useWarnBeforeLeaving(isChanged && !saving);

  function toggle(app: FreeAppChoice) {
    setFreeApps((current) => {
      const others = current.filter(({ packageName }) => packageName !== app.packageName);
      return others.length < current.length ? others : [...others, app];
    });
  }

  return (
    <PickedAppsContext value={freeApps}>
      <ListScreen
        title={t('freeApps.title')}
        subtitle={t('freeApps.hint')}
        items={found}
        keyOf={(app) => app.packageName}
        renderRow={(app) => <FreeAppRow app={app} onToggle={toggle} />}
        footer={
          <>
            {!isCramped && preview}
            <Button
              label={t('common.save')}
              disabled={!isChanged}
              busy={saving}
              onPress={() => void saveAndLeave(change)}
            />
          </>
        }
      >
        {query === '' && <Notice tone="warning" icon="call-outline" text={t('freeApps.calls')} />}
        {isLargeText && preview}
        <SearchInput value={query} onChangeText={setQuery} />
        <DetailState detail={{ ...installed, value: found }} emptyText={t('apps.noMatch')} />
      </ListScreen>
    </PickedAppsContext>
  );
}
