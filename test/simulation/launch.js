import { createRuntime } from '../../src/runtime/createRuntime';
import { watchWhileVisible } from '../../src/runtime/watchWhileVisible';
import { servicesFor } from './services';

/** Starts the app's process: the real runtime, driven as the screens and the task drive it. */
export function launch(life) {
  const app = { isInView: false, runningTasks: 0, failedWrites: 0, unusable: new Map() };
  const runtime = createRuntime(servicesFor(life, app));
  const state = runtime.store.getState;
  const crash = (error) => life.fail(`The runtime threw: ${error.stack}`);
  let stopWatching;

  runtime.store.subscribe((after, before) => {
    if (after.storage !== before.storage) {
      if (after.storage === 'open') life.tell('onOpen', after, app.unusable);
      else life.count('launch stopped by storage');
    }
    life.tell('onState', after, before);
  });

  /** Notes that the app saw the clock, and later whether it could store what it found. */
  function request(refresh) {
    const look = { now: life.now(), by: app, isStored: false };
    const { failedWrites } = app;
    life.looks.push(look);
    if (state().reading) life.count('request during a read');
    return refresh().then(() => {
      look.isStored = app.failedWrites === failedWrites && state().plan !== null;
      if (look.isStored) life.tell('onStored', state());
    }, crash);
  }

  return Object.assign(app, {
    state,
    pull: () => request(() => runtime.refresh('wholeCycle')),

    async show() {
      if (!(await runtime.open()) || app.isInView) return;
      app.isInView = true;
      if (stopWatching) life.phone.resume();
      else stopWatching = watchWhileVisible(runtime.services, () => request(runtime.refresh));
    },
    hide() {
      app.isInView = false;
      life.phone.leave();
    },
    async runTask() {
      app.runningTasks++;
      if (await runtime.open()) await request(runtime.refreshInBackground);
      else await runtime.refreshInBackground().catch(crash);
      app.runningTasks--;
    },
    savePlan(change) {
      if (state().reading) life.count('save during a read');
      life.tell('onSaveAsked', change);
      const answer = (worked) => () => life.tell('onSaveAnswered', worked, state());
      runtime.savePlan(change).then(answer(true), answer(false));
    },
    saveAlerts(alerts) {
      runtime.savePreferences(() => ({ alerts })).catch(() => life.count('save failed'));
    },
    kill() {
      stopWatching?.();
      life.app = null;
    },
  });
}
