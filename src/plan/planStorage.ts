import type { Storage } from '../services';
import { storedJson } from '../storage/storedJson';
import { planSchema, type Plan } from './plan';

export function createPlanStorage(storage: Storage) {
  const stored = storedJson(storage, 'plan', planSchema);
  let unreadableText: string | undefined;

  return {
    async load() {
      const { value, damagedText } = await stored.read();
      unreadableText = damagedText;
      return { plan: value ?? null, planUnreadable: damagedText !== undefined };
    },
    async save(plan: Plan) {
      if (unreadableText !== undefined) await storage.setItem('plan.unreadable', unreadableText);
      await stored.write(plan);
      unreadableText = undefined;
    },
  };
}
