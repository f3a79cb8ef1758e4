import { ActivityIndicator } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import type { ColorName } from '../../src/theme/colors';
import { useColors } from '../../src/theme/theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useWords();
  return <ActivityIndicator accessibilityLabel={t('common.loading')} color={useColors()[color]} />;
}
