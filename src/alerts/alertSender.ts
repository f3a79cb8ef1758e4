import * as v from 'valibot';

import type { Budget } from '../budget/budget';
import type { Words } from '../i18n/words';
import type { Services } from '../services';
import { dateSchema, storedJson } from '../storage/storedJson';
import {
  ALERT_KINDS,
  alertText,
  dueAlert,
  periodStartOf,
  type AlertKind,
  type AlertLog,
} from './alerts';

/** A graver alert takes down the one that it makes untrue. */
const REPLACES: Partial<Record<AlertKind, AlertKind>> = {
  overTarget: 'nearTarget',
  planUsedUp: 'nearPlan',
};

export function createAlertSender({ storage, notifier, clock }: Services) {
  const stored = storedJson(storage, 'alerts', v.record(v.picklist(ALERT_KINDS), dateSchema));
  let log: AlertLog | undefined;

  return async (budget: Budget, switchedOn: readonly AlertKind[], words: Words) => {
    if (switchedOn.length === 0) return;
    log ??= (await stored.read()).value ?? {};
    const due = dueAlert(budget, switchedOn, log);
    if (!due || !(await notifier.hasPermission())) return;

    // Sent before it is logged: a kill in between repeats an alert, where the other order loses one.
    await notifier.schedule(due.kind, clock.now(), alertText(due.kind, budget, words));
    for (const kind of due.crossed) log[kind] = periodStartOf(kind, budget);
    await stored.write(log);

    const replaced = REPLACES[due.kind];
    if (replaced) await notifier.cancel(replaced);
  };
}
