import { shallow } from 'zustand/vanilla/shallow';

import type { LocalDate } from '../calendar/dates';
import { momentOf } from '../calendar/moment';
import type { Plan } from '../plan/plan';
import type { Services } from '../services';
import { createQueue } from '../storage/queue';
import { nextReadNumber, unsettleAfter, withRead } from '../usage/days';
import { readDays, tryTwice } from '../usage/readDays';
import { datesBehindFigures, READ_DEPTHS, whatToRead, type ReadDepth } from '../usage/whatToRead';
import { lookAround, type AppState, type AppStore } from './state';

interface Request {
  depth: ReadDepth;
  /** A later request can share this one only while they would ask the same thing. */
  basis: unknown[];
  askedAt: number;
  done: Promise<void>;
}

/**
 * The one way that usage gets into the store, for the open app and the background task alike.
 * Reads run one at a time, so an older answer cannot land after a newer one.
 */
export function createRefresher(services: Services, store: AppStore, onRead: () => Promise<void>) {
  const { usage, clock } = services;
  const enqueue = createQueue();
  let shareable: Request | null = null;

  async function checkAccess(): Promise<boolean> {
    const granted = await tryTwice(() => usage.hasPermission());
    if (!granted) store.setState({ access: 'denied', readThisLaunch: false });
    // After a failure, only a good read clears the card.
    else if (store.getState().access === 'denied') {
      store.setState({ access: 'granted', everGranted: true });
    }
    return granted;
  }

  async function readCounters(plan: Plan, depth: ReadDepth, onAnswer: () => void): Promise<void> {
    const at = momentOf(clock);
    const known = store.getState().days;
    const readNumber = nextReadNumber(known);
    const { urgent, older } = whatToRead(plan, known, depth, at, clock);

    function hasMoved(): boolean {
      const { today, zone } = momentOf(clock);
      return today !== at.today || zone !== at.zone;
    }

    /** False if the date or the zone changed meanwhile: the answer is then to another question. */
    async function takeIn(dates: LocalDate[], news: Partial<AppState> = {}): Promise<boolean> {
      const ask = async () => (hasMoved() ? null : readDays(services, plan, dates, at, readNumber));
      const [answer] = await Promise.allSettled([tryTwice(ask)]);
      if (hasMoved()) return false;
      if (answer.status === 'rejected') throw answer.reason;
      if (!answer.value) return false;
      const after = momentOf(clock);
      const days = withRead(store.getState().days, answer.value, at.today);
      store.setState({ ...after, ...news, days: unsettleAfter(days, after.now) });
      return true;
    }

    const news: Partial<AppState> = {
      lastRead: at,
      readFrom: datesBehindFigures(plan, at.today)[0],
      readThisLaunch: true,
      access: 'granted',
      everGranted: true,
      fullReads: store.getState().fullReads + Number(depth === 'wholeCycle'),
    };
    if (!(await takeIn(urgent, news))) {
      lookAround(services, store);
      return readCounters(plan, depth, onAnswer);
    }
    onAnswer();
    if (older.length === 0) return;
    await onRead();
    await takeIn(older);
  }

  async function run(depth: ReadDepth, onAnswer: () => void) {
    lookAround(services, store);
    store.setState({ reading: true });
    try {
      const granted = await checkAccess();
      const { plan } = store.getState();
      if (granted && plan) await readCounters(plan, depth, onAnswer);
    } catch {
      const stillOn = await usage.hasPermission().catch(() => store.getState().everGranted);
      store.setState({ access: stillOn ? 'failed' : 'denied', readThisLaunch: false });
    }
    onAnswer();
    store.setState({ reading: false });
    await onRead();
  }

  return function refresh(depth: ReadDepth = 'routine'): Promise<void> {
    const { plan, today, zone, now } = lookAround(services, store);
    const basis = [plan, today, zone];
    if (
      shareable &&
      shareable.askedAt <= now &&
      shallow(shareable.basis, basis) &&
      READ_DEPTHS.indexOf(shareable.depth) >= READ_DEPTHS.indexOf(depth)
    ) {
      return shareable.done;
    }

    const stopSharing = () => {
      if (shareable !== request) return;
      shareable = null;
      store.setState({ awaitsTotals: false });
    };
    const request: Request = {
      depth,
      basis,
      askedAt: now,
      done: enqueue(() => run(depth, stopSharing)),
    };
    shareable = request;
    if (depth !== 'background') store.setState({ awaitsTotals: true });
    return request.done;
  };
}
