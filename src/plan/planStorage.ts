import * as v from 'valibot';

import { dateAt } from '../calendar/moment';
import type { Services } from '../services';
import { storedJson } from '../storage/storedJson';
import { planSchema, type Plan } from './plan';

export function createPlanStorage({ storage, clock }: Services) {
  const stored = storedJson(storage, 'plan', v.partial(planSchema, ['setUpOn']));
  let unreadableText: string | undefined;

  return {
    async load() {
      const { value, damagedText } = await stored.read();
      unreadableText = damagedText;
      const plan = value && {
        ...value,
        setUpOn: value.setUpOn ?? dateAt(clock, Date.parse(value.createdAt)),
      };
      return { plan: plan ?? null, planUnreadable: damagedText !== undefined };
    },
    async save(plan: Plan) {
      if (unreadableText !== undefined) await storage.setItem('plan.unreadable', unreadableText);
      await stored.write(plan);
      unreadableText = undefined;
    },
  };
}
