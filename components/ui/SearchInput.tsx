import type { TextInputProps } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import { Input } from './Field';

export function SearchInput(props: TextInputProps) {
  const label = useWords().t('apps.search');
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      enterKeyHint="search"
    />
  );
}
