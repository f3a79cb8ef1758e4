import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../runtime/hooks';
import { createLookup } from './lookup';
import type { AppIdentity } from './source';
import type { Detail } from './useDetails';

export function useInstalledApps(): Detail<AppIdentity[]> {
  const { usage } = useServices();
  const [lookup] = useState(createLookup<AppIdentity[]>);
  const answer = useStore(lookup.answers, (answers) => answers.installed);
  const retry = useCallback(
    () => void lookup.ask('installed', '', () => usage.listInstalledApps()),
    [lookup, usage],
  );
  useEffect(retry, [retry]);
  return { status: 'loading', ...answer, retry };
}
