import { fractionOf, totalBytes } from '../amounts/units';
import type { Words } from '../i18n/words';
import { isFreeApp, type Plan } from '../plan/plan';
import type { AppList } from '../usage/appListStorage';
import type { AppUsage } from '../usage/source';

/** Android has no such uids, so they can stand for the bytes that belong to no app. */
const REMAINDER_UIDS = { other: -100, forgotten: -101 };

export interface AppRow extends Omit<AppUsage, 'kind'> {
  kind: AppUsage['kind'] | 'other' | 'forgotten';
  fraction: number;
  free: boolean;
}

function remainderRow(kind: keyof typeof REMAINDER_UIDS, bytes: number) {
  const unnamed = { label: '', packageName: null, iconUri: null };
  return {
    uid: REMAINDER_UIDS[kind],
    kind,
    bytes,
    foregroundBytes: 0,
    countedUids: [],
    ...unnamed,
  };
}

/** The list as it is shown: every row named, and the rest of the device total in rows of its own. */
export function appRowsOf({ apps, scope }: AppList, freeApps: Plan['freeApps'], { t }: Words) {
  const rows = [
    ...apps,
    remainderRow('other', scope.deviceBytes - totalBytes(apps)),
    remainderRow('forgotten', scope.forgottenBytes),
  ].filter(({ bytes }) => bytes > 0);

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
