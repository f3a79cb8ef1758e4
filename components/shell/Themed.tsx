import { useDeferredValue, type PropsWithChildren } from 'react';

import { useAppState } from '../../src/runtime/hooks';
import { colorsFor } from '../../src/theme/colors';
import { ColorsContext, useScheme } from '../../src/theme/theme';

/** New colours render everything below, so they follow the tap. The stored ones show at once. */
export function Themed({ children }: PropsWithChildren) {
  const accent = useAppState((state) => state.preferences.accent);
  const isOpen = useAppState((state) => state.storage === 'open');
  const chosen = colorsFor(accent, useScheme());
  const colors = useDeferredValue(isOpen ? chosen : null) ?? chosen;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
