import { View } from 'react-native';

import { AccentCard } from '../../components/settings/AccentCard';
import { Screen } from '../../components/shell/Screen';
import { useSave } from '../../components/shell/useSave';
import { layout } from '../../components/ui/layout';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Segmented } from '../../components/ui/Segmented';
import { useWords } from '../../src/i18n/useWords';
import { SCHEME_CHOICES } from '../../src/preferences/preferences';
import { useAppState } from '../../src/runtime/hooks';
import { ACCENT_NAMES, type AccentName } from '../../src/theme/colors';

export default function AppearanceScreen() {
  const { t } = useWords();
  const { savePreferences } = useSave();
  const chosen = useAppState((state) => state.preferences);
  const chooseAccent = (accent: AccentName) => void savePreferences(() => ({ accent }));

  return (
    <Screen title={t('appearance.title')} subtitle={t('appearance.intro')}>
      <Segmented
        label={t('appearance.title')}
        options={SCHEME_CHOICES.map((value) => ({
          value,
          label: t(`appearance.schemes.${value}`),
        }))}
        value={chosen.scheme}
        onChange={(scheme) => void savePreferences(() => ({ scheme }))}
      />
      <SectionTitle title={t('appearance.accent')} />
      <View role="radiogroup" aria-label={t('appearance.accent')} style={layout.grid}>
        {ACCENT_NAMES.map((accent) => (
          <AccentCard
            key={accent}
            name={accent}
            checked={accent === chosen.accent}
            onChoose={chooseAccent}
          />
        ))}
      </View>
    </Screen>
  );
}
