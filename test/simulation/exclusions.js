// The only cases in which a day behind a live figure may differ from the raw traffic.

import { cycleAround, dateOf, DAY, dayOf, daysFrom, HOUR, startOf } from './calendar';
import { countTraffic } from './recount';

const ANDROID_KEEPS = 90 * DAY;
const TRUSTED_DAYS = 80;
const SETTLING = 2 * HOUR;

const usedDates = (days) => Object.keys(days).filter((date) => days[date].bytes > 0);

const answersOn = ({ answers }, day) =>
  answers.filter(({ first, last }) => first <= day && day <= last);

/** Whether Android gave this count at `from` or later, and no earlier time was seen afterwards. */
function wasAnsweredSince(life, from, { day, kept, zone, plan }) {
  return answersOn(life, day).some((answer) => {
    if (answer.zone !== zone || answer.askedAt < from) return false;
    const looksSince = life.looks.slice(answer.lookCount);
    if (looksSince.some((look) => look.now < from && (look.isStored || look.by === life.app))) {
      return false;
    }
    const then = countTraffic(life.traffic.slice(0, answer.trafficCount), zone, plan.freeApps)(day);
    return then.total === kept.total && then.free === kept.free;
  });
}

/** Why the app may hold `kept` for a day whose traffic adds up to `counted`, if it may. */
export function exclusionFor(life, read, difference) {
  const { day, kept, counted, zone } = difference;
  const end = startOf(day + 1, zone);

  // Nothing can be asked about such a day any more. That it is not lowered is checked apart.
  if (startOf(day, zone) < read.answeredAt - ANDROID_KEEPS) return 'forgotten by Android';

  // A zone change can truly lower an old day, but that looks the same as Android's forgetting.
  const newest = Math.max(read.day, life.newestDayWithUsage);
  if (kept.total > counted.total && newest - day > TRUSTED_DAYS) return 'too old to be lowered';

  // The clock went back into a settled day and on again, and no launch could see and store that.
  if (wasAnsweredSince(life, end + SETTLING, difference)) return 'clock set back unseen';

  // To cost one query, the task does not ask about yesterday again until it can be settled.
  const isWaiting = read.byTask && day < read.day && read.now < end + SETTLING;
  if (isWaiting && wasAnsweredSince(life, end, difference)) return 'left to settle by the task';
  return null;
}

/** Rollover rests on what is on record. Gives each answer that the app could rightly come to. */
export function isLastCycleOnRecord(life, { plan, days, zone }, today) {
  const { first, last } = cycleAround(plan, cycleAround(plan, today).first - 1);
  if (!usedDates(days).some((date) => dayOf(date) <= first)) {
    return [false];
  }
  // An old zero is an idle day only if it was read in time, and a kill may have lost that read.
  const oldZeros = daysFrom(first, last).filter(
    (day) => today - day > TRUSTED_DAYS && !days[dateOf(day)]?.bytes,
  );
  const wasReadInTime = (day) =>
    answersOn(life, day).some(({ askedAt }) => askedAt <= startOf(day, zone) + ANDROID_KEEPS);
  if (oldZeros.length === 0) return [true];
  return oldZeros.every(wasReadInTime) ? [true, false] : [false];
}
