import { createStore } from 'zustand/vanilla';

import { tryTwice } from './readDays';

export interface Answer<Value> {
  status: 'loading' | 'ready' | 'failed';
  /** While a newer revision loads, this is still the last one's value. */
  value?: Value;
  revision: string;
}

export type Lookup<Value> = ReturnType<typeof createLookup<Value>>;

/** Answers by key, each asked for once per revision however many screens want it. */
export function createLookup<Value>() {
  const answers = createStore<Partial<Record<string, Answer<Value>>>>(() => ({}));

  async function ask(key: string, revision: string, read: () => Promise<Value>) {
    const earlier = answers.getState()[key];
    if (earlier?.revision === revision && earlier.status !== 'failed') return;

    const asked: Answer<Value> = { status: 'loading', value: earlier?.value, revision };
    answers.setState({ [key]: asked });
    const answer = await tryTwice(read).then<Answer<Value>, Answer<Value>>(
      (value) => ({ status: 'ready', value, revision }),
      () => ({ status: 'failed', revision }),
    );
    if (answers.getState()[key] === asked) answers.setState({ [key]: answer });
  }

  return { answers, ask };
}
