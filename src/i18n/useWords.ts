import { useAppState, useRuntime } from '../runtime/hooks';
import { selectLanguage } from '../runtime/state';
import { wordsFor, type Words } from './words';

export function useWords(): Words {
  const { i18n } = useRuntime();
  return useAppState((state) => wordsFor(i18n, selectLanguage(state), state.uses24HourClock));
}
