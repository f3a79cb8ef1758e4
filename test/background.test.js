import { GB, MB } from '../src/amounts/units';
import { momentOf } from '../src/calendar/moment';
import { createRuntime } from '../src/runtime/createRuntime';
import { faceAt } from '../src/widgets/faceAt';
import { CHAT, phoneWith, queriesDuring, runTask, setTime, settle, used } from './support/phone';

const ALL_ALERTS = ['nearTarget', 'overTarget', 'nearPlan', 'planUsedUp'];

const painted = (phone) => faceAt(phone.widget(), momentOf(phone.services.clock));

/** Uses data at a time, then runs the task in a new process. */
function spend(phone, time, bytes, more) {
  setTime(time);
  phone.use(used(time, bytes, more));
  return runTask(phone);
}

describe('the widgets, with the app closed,', () => {
  test('carry finished texts beside the figures', async () => {
    const phone = phoneWith({
      traffic: [used('2027-04-02', 9 * GB), used('2027-04-10', 256 * MB)],
    });
    await runTask(phone);
    expect(phone.widget()).toMatchObject({
      leftTodayBytes: 768 * MB,
      targetTodayBytes: GB,
      usedTodayBytes: 256 * MB,
      cycleUsedBytes: 9.25 * GB,
      cycleLeftBytes: 20.75 * GB,
      daysLeft: 21,
      computedAt: '2027-04-10T12:00:00.000Z',
      face: {
        ringFraction: 0.75,
        texts: {
          amount: '768.0 MB',
          caption: 'left today',
          usedOfTarget: '256.0 MB of 1.0 GB',
          cycleLeft: '20.8 GB left',
          cycleDetail: '9.3 GB used · 21 days',
          stamp: 'Apr 10, 12:00',
        },
      },
    });
    expect(phone.stored('widget')).toEqual(phone.widget());
  });

  test('drop by what was used after a reboot, for one system query', async () => {
    const phone = phoneWith();
    await runTask(phone);
    const before = phone.widget().leftTodayBytes;
    expect(await queriesDuring(phone, () => spend(phone, '2027-04-10T12:15', 100 * MB))).toBe(1);
    expect(before - phone.widget().leftTodayBytes).toBe(100 * MB);
  });

  test('cost one query more with free apps, and leave those out', async () => {
    const phone = phoneWith({ plan: { freeApps: [CHAT] } });
    await runTask(phone);
    expect(
      await queriesDuring(phone, () => spend(phone, '2027-04-10T12:15', GB, { app: CHAT })),
    ).toBe(2);
    expect(phone.widget().usedTodayBytes).toBe(0);
  });

  test('start the new day with their first refresh after midnight', async () => {
    const phone = phoneWith();
    await spend(phone, '2027-04-20T23:50', 500 * MB);
    setTime('2027-04-21T00:01');
    expect([painted(phone), phone.widget().prompt.text]).toEqual([null, 'Tap to update']);
    await runTask(phone);
    expect(painted(phone).texts.usedOfTarget).toBe('0.0 MB of 3.0 GB');
  });

  test.each([
    ['12:44', 'Apr 10, 12:00'],
    ['12:45', 'Not live · 45 min ago · Apr 10, 12:00'],
    ['15:10', 'Not live · 3 h ago · Apr 10, 12:00'],
  ])('read at noon and redrawn at %s say “%s”', async (time, stamp) => {
    const phone = phoneWith();
    await runTask(phone);
    setTime(`2027-04-10T${time}`);
    expect(painted(phone).stamp).toBe(stamp);
  });

  test('say “over” and “used up” in words, as well as in red', async () => {
    const phone = phoneWith({ plan: { mode: 'fixed' } });
    await spend(phone, '2027-04-10T12:00', 1.2 * GB);
    expect(painted(phone).texts).toMatchObject({
      amount: '0.2 GB',
      caption: 'over today',
      note: 'Your plan still has 28.8 GB',
    });
    expect(phone.widget().colors.dark.ring).toBe('#FF6B6B');

    await spend(phone, '2027-04-10T13:00', 30 * GB);
    expect(painted(phone)).toMatchObject({
      planUsedUp: true,
      texts: { note: 'Plan used up', cycleLeft: '1.2 GB over' },
    });
  });

  test.each([
    ['before setup', { plan: null }, 'Open app to set up your plan'],
    ['without access', { access: 'denied' }, 'Open app to grant access'],
    ['after a failed read', { fault: 'throws' }, 'Open app to grant access'],
  ])('show a prompt %s, not a zero', async (_, options, text) => {
    const phone = phoneWith(options);
    await runTask(phone);
    expect(phone.widget()).toMatchObject({ face: null, prompt: { text } });
  });

  test('keep their figures and show their age when nothing can be computed', async () => {
    const phone = phoneWith();
    await runTask(phone);
    jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Locked'));
    await spend(phone, '2027-04-10T14:00', GB);
    expect(painted(phone).stamp).toBe('Not live · 2 h ago · Apr 10, 12:00');
  });

  test('keep a plan that was saved while the task was reading', async () => {
    const phone = phoneWith({ now: '2027-04-01T12:00' });
    await runTask(phone);
    phone.setFault('slow');
    const runtime = createRuntime(phone.services);
    void runtime.refreshInBackground();
    await settle(1000);
    await runtime.savePlan({ amountBytes: 60 * GB });
    await settle(2000);
    expect([phone.widget().targetTodayBytes, phone.stored('plan').amountBytes]).toEqual([
      2 * GB,
      60 * GB,
    ]);
  });
});

describe('alerts, with the app closed,', () => {
  const phoneWithAlerts = (alerts, more) =>
    phoneWith({
      plan: { mode: 'fixed' },
      items: { preferences: JSON.stringify({ version: 1, data: { alerts } }) },
      ...more,
    });
  const sent = (phone) => phone.notifications.map(({ id }) => id);

  test('are off until they are turned on', async () => {
    const phone = phoneWith();
    await spend(phone, '2027-04-10T12:00', 40 * GB);
    expect([phone.notifications, phone.state.getState().alertsOn]).toEqual([[], false]);
  });

  test('come for a tethered laptop, and ask Android to keep checking with the screen off', async () => {
    const phone = phoneWithAlerts(['overTarget']);
    await spend(phone, '2027-04-10T23:00', 1.5 * GB, { app: 'tethering' });
    expect(phone.notifications).toEqual([
      { id: 'overTarget', when: Date.now(), text: 'You’re 0.5 GB over today’s 1.0 GB target.' },
    ]);
    expect(phone.state.getState().alertsOn).toBe(true);
  });

  test('fire at each line, once, across restarts', async () => {
    const phone = phoneWithAlerts(ALL_ALERTS);
    const counts = [];
    for (const megabytes of [819, 1, 204, 1, 26_622, 1, 3071, 1, 1]) {
      await spend(phone, '2027-04-10T12:00', megabytes * MB);
      counts.push(phone.notifications.length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2, 3, 3, 4, 4]);
    expect(sent(phone)).toEqual(ALL_ALERTS);
    expect(phone.state.getState().cancelledNotifications).toEqual(['nearTarget', 'nearPlan']);
  });

  test('give way to the gravest when several are crossed at once', async () => {
    const phone = phoneWithAlerts(ALL_ALERTS);
    await spend(phone, '2027-04-10T12:00', 31 * GB);
    await spend(phone, '2027-04-10T12:15', GB);
    expect(sent(phone)).toEqual(['planUsedUp']);
  });

  test('about the target come once each day', async () => {
    const phone = phoneWithAlerts(ALL_ALERTS);
    for (const time of ['10T12:00', '10T18:00', '11T09:00', '11T20:00']) {
      await spend(phone, `2027-04-${time}`, 2 * GB);
    }
    expect(sent(phone)).toEqual(['overTarget', 'overTarget']);
  });

  test('about the plan come once each cycle', async () => {
    const phone = phoneWithAlerts(['nearPlan']);
    for (const date of ['04-10', '04-30', '05-01'])
      await spend(phone, `2027-${date}T12:00`, 28 * GB);
    expect(sent(phone)).toEqual(['nearPlan', 'nearPlan']);
  });

  test('about the plan come again for a pack that was renewed on the day it ran out', async () => {
    const pack = { days: 28, renewsOn: '2027-04-01', confirmedOn: '2027-04-01' };
    const phone = phoneWithAlerts(['planUsedUp'], { plan: { pack } });
    await spend(phone, '2027-04-20T12:00', 29 * GB);
    const runtime = await spend(phone, '2027-04-21T12:00', 2 * GB);
    await runtime.savePlan({ pack: { ...pack, renewsOn: '2027-04-21' } });
    await settle();
    await spend(phone, '2027-05-10T12:00', 29 * GB);
    expect(sent(phone)).toEqual(['planUsedUp', 'planUsedUp']);
  });

  test('do not go on about a target of nothing once the plan is used up', async () => {
    const phone = phoneWithAlerts(ALL_ALERTS, { plan: {} });
    await spend(phone, '2027-04-10T12:00', 31 * GB);
    await spend(phone, '2027-04-11T12:00', MB);
    expect(sent(phone)).toEqual(['planUsedUp']);
  });

  test('wait for notifications to be allowed', async () => {
    const phone = phoneWithAlerts(['overTarget'], { allowsNotifications: false });
    await spend(phone, '2027-04-10T12:00', 2 * GB);
    expect(sent(phone)).toEqual([]);
    phone.state.setState({ allowsNotifications: true });
    await runTask(phone);
    expect(sent(phone)).toEqual(['overTarget']);
  });

  test('speak the phone’s language', async () => {
    const phone = phoneWithAlerts(['overTarget'], { languageTags: ['fr-CA'] });
    await spend(phone, '2027-04-10T12:00', 1.5 * GB);
    expect(phone.notifications[0].text).toContain('0,5 Go');
  });
});
