import { View } from 'react-native';

import { Screen } from '../../components/shell/Screen';
import { useSave } from '../../components/shell/useSave';
import { layout } from '../../components/ui/layout';
import { OptionCard } from '../../components/ui/OptionCard';
import { Caption } from '../../components/ui/Text';
import { LANGUAGE_CODES, LANGUAGES } from '../../src/i18n/languages';
import { useWords } from '../../src/i18n/useWords';
import type { Preferences } from '../../src/preferences/preferences';
import { useAppState } from '../../src/runtime/hooks';

export default function LanguageScreen() {
  const { t } = useWords();
  const { savePreferences } = useSave();
  const chosen = useAppState((state) => state.preferences.language);
  const systemLanguage = useAppState((state) => state.systemLanguage);
  const choice = (language: Preferences['language']) => ({
    checked: language === chosen,
    onChoose: () => void savePreferences(() => ({ language })),
  });

  return (
    <Screen title={t('language.title')}>
      <View role="radiogroup" aria-label={t('language.title')} style={layout.tightStack}>
        <OptionCard
          title={t('language.system')}
          subtitle={LANGUAGES[systemLanguage].ownName}
          {...choice('system')}
        />
        {LANGUAGE_CODES.map((code) => (
          <OptionCard key={code} title={LANGUAGES[code].ownName} {...choice(code)} />
        ))}
      </View>
      <Caption centered>{t('language.modelTranslated')}</Caption>
    </Screen>
  );
}
