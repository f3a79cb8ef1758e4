import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { remembered } from '../remembered';
import { useAppState } from '../runtime/hooks';
import { colorsFor, type Colors, type Scheme } from './colors';

export const ColorsContext = createContext(colorsFor('lagoon', 'light'));

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useScheme(): Scheme {
  const system = useSystemScheme();
  const chosen = useAppState((state) => state.preferences.scheme);
  return chosen === 'system' ? system : chosen;
}

/** Makes a hook for styles that depend on the colours. They are built once for each set. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesFor = remembered((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
}
