import { useWords } from '../../src/i18n/useWords';
import type { PlanChange } from '../../src/plan/plan';
import type { Runtime } from '../../src/runtime/createRuntime';
import { useRuntime } from '../../src/runtime/hooks';
import { useToast } from './Toast';

/** The runtime's saves, with their outcome told to the user. Each answers whether it worked. */
export function useSave() {
  const runtime = useRuntime();
  const toast = useToast();
  const { t } = useWords();

  async function report(saving: Promise<Parameters<typeof toast>[0]>) {
    try {
      toast(await saving);
      return true;
    } catch {
      toast({ tone: 'over', text: t('errors.save') });
      return false;
    }
  }

  return {
    savePreferences: (change: Parameters<Runtime['savePreferences']>[0]) =>
      report(runtime.savePreferences(change).then(() => null)),
    savePlan(change: PlanChange) {
      const { plan } = runtime.store.getState();
      return report(
        runtime
          .savePlan(change)
          .then(({ clearedMatch }) =>
            clearedMatch
              ? { tone: 'warning', text: t('match.cleared') }
              : plan && { tone: 'good', text: t('plan.saved'), isBrief: true },
          ),
      );
    },
  };
}
