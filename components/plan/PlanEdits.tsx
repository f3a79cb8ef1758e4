import {
  createContext,
  use,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

import { useWords } from '../../src/i18n/useWords';
import { planDraftOf, type PlanEdits } from '../../src/plan/planDraft';
import { useAppState } from '../../src/runtime/hooks';
import { useSave } from '../shell/useSave';

const PlanEditsContext = createContext<[PlanEdits, Dispatch<SetStateAction<PlanEdits>>]>([
  {},
  () => {},
]);

/** Holds unsaved edits above the navigator, where the renewal sheet and every tab can reach them. */
export function PlanEditsProvider({ children }: PropsWithChildren) {
  return <PlanEditsContext value={useState<PlanEdits>({})}>{children}</PlanEditsContext>;
}

export function usePlanDraft() {
  const [edits, setEdits] = use(PlanEditsContext);
  const plan = useAppState((state) => state.plan);
  const { savePlan } = useSave();
  const draft = planDraftOf(plan, edits, useWords().format.marks);

  return {
    ...draft,
    amountTouched: edits.amountText !== undefined,
    canSave: draft.basics !== null && draft.isChanged,
    edit: (more: PlanEdits) => setEdits({ ...edits, ...more }),
    async save() {
      if (draft.basics && draft.isChanged && (await savePlan(draft.basics))) {
        // What was typed during the write is not saved yet.
        setEdits((current) => (current === edits ? {} : current));
      }
    },
  };
}
