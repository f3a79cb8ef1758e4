import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { Screen } from '../../components/shell/Screen';
import { AccessCard } from '../../components/today/AccessCard';
import { CycleCard } from '../../components/today/CycleCard';
import { Freshness, RefreshButton } from '../../components/today/Freshness';
import { Hero } from '../../components/today/Hero';
import { Outlook } from '../../components/today/Outlook';
import {
  MidCyclePrompt,
  PackRenewalPrompt,
  WidgetsAndAlertsPrompt,
} from '../../components/today/Prompts';
import { QuickActions } from '../../components/today/QuickActions';
import { TopApps } from '../../components/today/TopApps';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { layout } from '../../components/ui/layout';
import { Rise } from '../../components/ui/Rise';
import { Caption } from '../../components/ui/Text';
import { useWords } from '../../src/i18n/useWords';
import { useAppState, useBudget, useRuntime, useToday } from '../../src/runtime/hooks';
import { useColors } from '../../src/theme/theme';

function Figures() {
  const { t } = useWords();
  const budget = useBudget();
  return (
    <>
      <Hero budget={budget} />
      {!budget && <Caption centered>{t('freshness.reading')}</Caption>}
      {budget && (
        <AfterFirstFrame>
          <Rise>
            <QuickActions />
          </Rise>
          <Rise order={1} style={layout.stack}>
            <PackRenewalPrompt budget={budget} />
            <CycleCard budget={budget} />
          </Rise>
          <Rise order={2} style={layout.stack}>
            <Outlook budget={budget} />
            <MidCyclePrompt budget={budget} />
            <TopApps />
            <WidgetsAndAlertsPrompt />
          </Rise>
        </AfterFirstFrame>
      )}
    </>
  );
}

export default function TodayScreen() {
  const { t, format } = useWords();
  const { refresh } = useRuntime();
  const colors = useColors();
  const today = useToday();
  const hasAccess = useAppState(({ access }) => access === 'granted');
  const [isPulled, setIsPulled] = useState(false);

  async function pull() {
    setIsPulled(true);
    await refresh('wholeCycle');
    setIsPulled(false);
  }

  return (
    <Screen
      title={t('tabs.Today')}
      subtitle={<Freshness of={format.date(today, 'withWeekday')} alsoWhenLive />}
      action={<RefreshButton />}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={() => void pull()}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {hasAccess ? <Figures /> : <AccessCard />}
    </Screen>
  );
}
