import type { AppIdentity } from '../usage/source';
import { isFreeApp, type Plan } from './plan';

export interface FreeAppChoice extends Omit<AppIdentity, 'uid'> {
  /** Absent for a free app that is no longer installed. */
  uid?: number;
}

/** The apps to pick from: the free ones first, each group by name. */
export function freeAppChoices(
  installed: AppIdentity[],
  freeApps: Plan['freeApps'],
): FreeAppChoice[] {
  const uninstalled = freeApps
    .filter(({ packageName }) => !isFreeApp({ freeApps: installed }, packageName))
    .map((app) => ({ ...app, iconUri: null }));
  const rank = ({ packageName }: FreeAppChoice) => Number(!isFreeApp({ freeApps }, packageName));
  const { compare } = new Intl.Collator();
  return [...installed, ...uninstalled].sort(
    (a, b) => rank(a) - rank(b) || compare(a.label, b.label),
  );
}
