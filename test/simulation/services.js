import { dayAt } from './calendar';

const SLOW_WRITE_MS = 400;

/** The phone as one launch sees it. Once that launch is killed, no call of its own returns. */
export function servicesFor(life, app) {
  const { disk, phone } = life;
  const { usage, widgets } = phone.services;
  const ifAlive = () => (life.app === app ? undefined : new Promise(() => {}));
  const mortal =
    (call) =>
    (...args) =>
      ifAlive() ?? call(...args).finally(ifAlive);

  const flaky = (call) =>
    mortal(async (...args) => {
      if (!life.dice.chance(life.flakiness)) return call(...args);
      life.count('one call to Android failed');
      throw new Error('Android did not answer');
    });

  async function readDaily(fromMs, toMs) {
    const [askedAt, zone] = [life.now(), life.zone()];
    const totals = await usage.readDaily(fromMs, toMs);
    life.answers.push({
      first: dayAt(fromMs, zone),
      last: dayAt(toMs - 1, zone),
      askedAt,
      zone,
      trafficCount: life.traffic.length,
      lookCount: life.looks.length,
    });
    return totals;
  }

  async function getItem(key) {
    app.unusable.set(key, null);
    const text = disk.read(key);
    if (disk.isDamaged(key)) app.unusable.set(key, text);
    else app.unusable.delete(key);
    return text;
  }

  async function setItem(key, text) {
    if (disk.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
    if (life.app !== app) return;
    if (disk.unwritable.includes(key)) app.failedWrites++;
    disk.write(key, text);
    if (--life.writesUntilKill === 0) {
      life.note('killed between writes', `after ${key}`);
      app.kill();
    }
  }

  return {
    ...phone.services,
    storage: { getItem: mortal(getItem), setItem: mortal(setItem) },
    usage: {
      ...usage,
      hasPermission: flaky(usage.hasPermission),
      readDaily: flaky(readDaily),
      readApps: mortal(usage.readApps),
    },
    widgets: {
      ...widgets,
      publish: mortal((snapshot) => {
        life.tell('onPublish', snapshot, app.state());
        return widgets.publish(snapshot);
      }),
    },
  };
}
