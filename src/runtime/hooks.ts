import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '../plan/plan';
import type { Runtime } from './createRuntime';
import { selectBudget, type AppState, type AppStore } from './state';

export const RuntimeContext = createContext<Runtime | null>(null);

export const ScreenStoreContext = createContext<AppStore | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component has to be inside <App>');
  return runtime;
}

export function useServices() {
  return useRuntime().services;
}

export function useAppState<Selected>(select: (state: AppState) => Selected): Selected {
  const { store } = useRuntime();
  return useStore(use(ScreenStoreContext) ?? store, select);
}

export function useBudget() {
  return useAppState(selectBudget);
}

export function useDays() {
  return useAppState((state) => state.days);
}

export function useToday() {
  return useAppState((state) => state.today);
}

/** For the screens that come after Setup. */
export function usePlan(): Plan {
  const plan = useAppState((state) => state.plan);
  if (!plan) throw new Error('This screen needs a plan');
  return plan;
}
