import type { AppIdentity, AppUsage, UidUsage } from './source';

export const REMOVED_UID = -4;
export const TETHERING_UID = -5;
export const SYSTEM_UID = 1000;

const UIDS_PER_PROFILE = 100_000;
const FIRST_APP_ID = 10_000;
const FIRST_SANDBOX_ID = 20_000;
const SANDBOX_OFFSET = 10_000;

const SPECIAL_KINDS: Partial<Record<number, AppUsage['kind']>> = {
  [REMOVED_UID]: 'removed',
  [TETHERING_UID]: 'tethering',
  [SYSTEM_UID]: 'system',
};

/** Android's own services share one row, and an SDK sandbox counts towards the app that runs it. */
function ownerOf(uid: number): number {
  if (uid in SPECIAL_KINDS) return uid;
  const appId = uid % UIDS_PER_PROFILE;
  if (appId < FIRST_APP_ID) return SYSTEM_UID;
  const isSandbox = appId >= FIRST_SANDBOX_ID && appId < FIRST_SANDBOX_ID + SANDBOX_OFFSET;
  return isSandbox ? uid - SANDBOX_OFFSET : uid;
}

/** Turns the counters' uids into the rows that people see, largest first. No byte is lost. */
export async function groupUids(
  usage: readonly UidUsage[],
  identify: (uids: number[]) => Promise<AppIdentity[]>,
): Promise<AppUsage[]> {
  const rows = new Map<number, AppUsage>();
  for (const { uid: countedUid, bytes, foregroundBytes } of usage) {
    if (bytes === 0) continue;
    const uid = ownerOf(countedUid);
    const earlier = rows.get(uid);
    rows.set(uid, {
      uid,
      kind: SPECIAL_KINDS[uid] ?? 'app',
      packageName: null,
      label: '',
      iconUri: null,
      countedUids: [...(earlier?.countedUids ?? []), countedUid],
      bytes: bytes + (earlier?.bytes ?? 0),
      foregroundBytes: foregroundBytes + (earlier?.foregroundBytes ?? 0),
    });
  }

  const appUids = [...rows.keys()].filter((uid) => !(uid in SPECIAL_KINDS));
  // Without names the list is still worth showing.
  const identities = await identify(appUids).catch(() => []);
  const byUid = new Map(identities.map((identity) => [identity.uid, identity]));

  return [...rows.values()]
    .map((row) => ({ ...row, ...byUid.get(row.uid) }))
    .sort((a, b) => b.bytes - a.bytes || a.uid - b.uid);
}
