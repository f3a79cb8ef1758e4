import { selectBudget, selectIsLive } from '../../src/runtime/state';
import { settle } from '../support/phone';
import { DAY, HOUR, MINUTE, startOf } from './calendar';
import { DAMAGES, KEYS } from './disk';
import { launch } from './launch';
import { firstPlan, PLAN_EDITS } from './planEdits';
import { addTraffic } from './traffic';
import { drawTroubles, endTroubles } from './troubles';

/** Santiago skips a midnight, Lord Howe shifts by half an hour, and the last two are a day apart. */
export const ZONES = [
  'UTC',
  'Europe/Berlin',
  'Australia/Sydney',
  'Asia/Kathmandu',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const JUMPS = [10 * MINUTE, HOUR, 3 * HOUR, DAY, 3 * DAY, 62 * DAY, 1096 * DAY];

const running = (life) => (life.app ??= launch(life));

/** The app in view, unless its launch was stopped or killed. */
async function opened(life) {
  void running(life).show();
  await settle();
  return life.app?.isInView ? life.app : null;
}

function changeClock(life, change) {
  if (life.app?.state().reading) life.count('clock or zone changed during a read');
  life.clockChangedAt = Date.now();
  life.phone.state.setState(change);
}

function jump(life, direction) {
  const ms = direction * life.dice.pick(JUMPS);
  changeClock(life, ({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + ms }));
}

function damageStorage({ disk, dice, note }) {
  const key = dice.pick(KEYS);
  note(`damages ${key}`);
  disk.damage(key, dice.pick(DAMAGES));
}

async function editPlan(life) {
  const app = await opened(life);
  if (!app) return;
  const { plan } = app.state();
  const [name, edit] = plan ? life.dice.pick(Object.entries(PLAN_EDITS)) : ['setup', firstPlan];
  const change = edit(life, plan);
  life.note(`saves ${name}`, change);
  app.savePlan(change);
}

/** Whatever went before, a sound phone gives live figures, and a revoked one gives none. */
async function checkUp(life) {
  endTroubles(life);
  const isGranted = life.dice.chance(0.8);
  life.app?.hide();
  await settle(2 * MINUTE);
  life.app?.hide();
  life.phone.setAccess(isGranted ? 'granted' : 'denied');

  const state = (await opened(life))?.state();
  if (!state) return life.fail('The app does not open on a sound phone');
  if (!state.plan) return;
  const { face, leftTodayBytes } = life.phone.state.getState().snapshot;
  const isRight = isGranted
    ? selectIsLive(state) &&
      state.everGranted &&
      face &&
      leftTodayBytes === selectBudget(state).leftTodayBytes
    : state.access === 'denied' && !selectBudget(state) && !face;
  if (!isRight || state.reading) life.fail('The app or the widgets did not catch up');
}

/** The phone is put away for hours or days, often until just around a midnight. */
export async function putAway(life) {
  const { dice } = life;
  life.app?.hide();
  await settle(10_000);
  life.app?.hide();
  if (dice.chance(0.5)) life.app?.kill();
  if (life.now() !== Date.now() && dice.chance(0.5)) changeClock(life, { clockOffsetMs: 0 });

  const untilMidnight = startOf(life.today() + 1, life.zone()) - life.now();
  const ms = dice.chance(0.4)
    ? Math.max(0, untilMidnight + dice.pick([-10 * MINUTE, -2000, 30 * MINUTE, 2 * HOUR - 2000]))
    : dice.between(10 * MINUTE, dice.pick([HOUR, DAY, 3 * DAY, 14 * DAY]));
  addTraffic(life, Math.ceil(ms / (10 * HOUR)), life.now(), life.now() + ms);
  await settle(ms);
}

/** What can happen while the phone is in hand, each with its weight. None waits for a read. */
export const STEPS = {
  'opens the app': [6, opened],
  'leaves the app': [1, (life) => life.app?.hide()],
  'pulls to refresh': [2, async (life) => void (await opened(life))?.pull()],
  'the task runs': [8, (life) => void running(life).runTask()],
  'edits the plan': [7, editPlan],
  'switches alerts': [
    1,
    async (life) => (await opened(life))?.saveAlerts(life.dice.some(['overTarget', 'nearPlan'])),
  ],
  'uses data': [6, (life) => addTraffic(life, 1, life.now())],
  'Android counts data late': [3, (life) => addTraffic(life, 1, life.now() - 2 * HOUR, life.now())],
  'seconds pass': [8, ({ dice }) => settle(dice.between(300, 4000))],
  'minutes pass': [2, ({ dice }) => settle(dice.between(MINUTE, 2 * MINUTE))],
  'the app is killed': [2, (life) => life.app?.kill()],
  'storage is damaged': [2, damageStorage],
  'the clock jumps ahead': [1, (life) => jump(life, 1)],
  'the clock jumps back': [1, (life) => jump(life, -1)],
  'the clock is corrected': [1, (life) => changeClock(life, { clockOffsetMs: 0 })],
  'the zone changes': [3, (life) => changeClock(life, { zone: life.dice.pick(life.zones) })],
  'the troubles change': [2, drawTroubles],
  'a check-up': [1, checkUp],
};
