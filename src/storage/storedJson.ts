import * as v from 'valibot';

import { isLocalDate } from '../calendar/dates';
import type { Storage } from '../services';

const VERSION = 1;

export const dateSchema = v.pipe(v.string(), v.check(isLocalDate));
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export function wholeNumberSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

interface Stored<Value> {
  /** Absent when nothing is stored, or what is stored is damaged. */
  value?: Value;
  damagedText?: string;
}

/** One versioned JSON value under one key. Each call rejects when the storage itself fails. */
export function storedJson<Value>(
  storage: Storage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
) {
  const envelope = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(VERSION), data: schema }),
  );
  return {
    text: () => storage.getItem(key),
    async read(): Promise<Stored<Value>> {
      const text = await storage.getItem(key);
      if (text === null) return {};
      const result = v.safeParse(envelope, text, { abortEarly: true });
      return result.success ? { value: result.output.data } : { damagedText: text };
    },
    write: (data: Value) => storage.setItem(key, JSON.stringify({ version: VERSION, data })),
  };
}
