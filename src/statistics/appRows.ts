import { fractionOf, totalBytes } from '../amounts/units';
import type { LocalDate } from '../calendar/dates';
import type { Words } from '../i18n/words';
import { isFreeApp, type Plan } from '../plan/plan';
import { mayBeForgotten } from '../usage/days';
import type { AppUsage } from '../usage/source';
import type { AppList } from '../usage/usageStorage';

/** Android has no such uid, so it can stand for the bytes that belong to no app. */
const REMAINDER_UID = -100;

export interface AppRow extends Omit<AppUsage, 'kind'> {
  kind: AppUsage['kind'] | 'other' | 'forgotten';
  fraction: number;
  free: boolean;
}

/** The list as it is shown: every row named, and the rest of the device total as a row of its own. */
export function appRowsOf(
  { apps, scope }: AppList,
  freeApps: Plan['freeApps'],
  today: LocalDate,
  { t }: Words,
) {
  const remainder = scope.deviceBytes - totalBytes(apps);
  const rows: Omit<AppRow, 'fraction' | 'free'>[] = [...apps];
  if (remainder > 0) {
    rows.push({
      uid: REMAINDER_UID,
      kind: mayBeForgotten(scope.start, today) ? 'forgotten' : 'other',
      bytes: remainder,
      foregroundBytes: 0,
      label: '',
      packageName: null,
      iconUri: null,
      countedUids: [],
    });
  }

  const whole = totalBytes(rows);
  return rows
    .sort((a, b) => b.bytes - a.bytes)
    .map((row): AppRow => ({
      ...row,
      label: row.label.trim() || row.packageName || t(`apps.kind.${row.kind}`, { number: row.uid }),
      fraction: fractionOf(row.bytes, whole),
      free: isFreeApp({ freeApps }, row.packageName),
    }));
}
