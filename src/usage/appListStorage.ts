import * as v from 'valibot';

import type { Storage } from '../services';
import { countSchema, dateSchema, storedJson } from '../storage/storedJson';
import { APP_KINDS } from './source';

const appsSchema = v.array(
  v.object({
    uid: v.number(),
    packageName: v.nullable(v.string()),
    label: v.string(),
    bytes: v.number(),
    kind: v.picklist(APP_KINDS),
    foregroundBytes: v.number(),
    iconUri: v.nullable(v.string()),
    countedUids: v.array(v.number()),
  }),
);

const scopeSchema = v.object({
  start: dateSchema,
  end: dateSchema,
  deviceBytes: countSchema,
  /** The total of the days that were too long ago to ask about. It is not in `deviceBytes`. */
  forgottenBytes: v.optional(countSchema, 0),
});

const appListSchema = v.object({ zone: v.string(), scope: scopeSchema, apps: appsSchema });

/** The apps of some days, with the device total that stood when they were read. */
export type AppList = v.InferOutput<typeof appListSchema>;

/** Version 1.0.0 keeps the list inside `usage`. */
const insideUsageSchema = v.pipe(
  v.object({
    lastReadIn: v.object({ zone: v.string() }),
    appsScope: scopeSchema,
    apps: appsSchema,
  }),
  v.transform(({ lastReadIn: { zone }, appsScope, apps }) => ({ zone, scope: appsScope, apps })),
);

/** This cycle's apps. They have a key of their own, since most refreshes leave the long list as it is. */
export function createAppListStorage(storage: Storage) {
  const stored = storedJson(storage, 'usage.apps', v.nullable(appListSchema));
  let written: AppList | null | undefined;

  async function read() {
    written = (await stored.read()).value;
    if (written !== undefined) return written;
    return (await storedJson(storage, 'usage', insideUsageSchema).read()).value;
  }

  // Neither rejects: Android can be asked for the list again.
  return {
    load: () => read().catch(() => null),
    async save(list: AppList | null) {
      if (list === written) return;
      await stored.write(list).then(
        () => (written = list),
        () => {},
      );
    },
  };
}
