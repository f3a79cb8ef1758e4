import { fractionOf, roundAmount } from '../amounts/units';
import { isAlarming, type Budget } from '../budget/budget';
import { describeBudget } from '../budget/describe';
import { HOUR_MS, MINUTE_MS, singleDay } from '../calendar/dates';
import { midnightsOf, type Moment } from '../calendar/moment';
import type { Words } from '../i18n/words';
import { selectBudget, type AppState } from '../runtime/state';
import type { Clock } from '../services';
import { colorsFor, type AccentName, type Scheme } from '../theme/colors';
import type { WidgetColors, WidgetFace, WidgetSnapshot, WidgetTexts } from './snapshot';

const NOT_LIVE_AFTER_MS = 45 * MINUTE_MS;

function colorsOf(accent: AccentName, scheme: Scheme, budget: Budget | null): WidgetColors {
  const colors = colorsFor(accent, scheme);
  const red = scheme === 'dark' ? colors.ringOver : colors.overMark;
  const standing = budget?.standing ?? 'within';
  return {
    ring: isAlarming(standing) ? red : colors.accent,
    bar: standing === 'planUsedUp' ? red : colors.accent,
    stale: colors.secondary,
    track: colors.border,
    note: standing === 'overTarget' ? colors.secondary : colors.over,
    icon: colors.accent,
    iconTint: colors.tint,
  };
}

function textsOf(budget: Budget, stamp: string, words: Words): WidgetTexts {
  const { t, format } = words;
  const described = describeBudget(budget, words);
  const used = roundAmount(budget.usedTodayBytes);
  const targeted = roundAmount(budget.today.targetBytes);

  const amount = format.rounded(described.ringAmount);
  const caption = t(described.isOver ? 'widget.overToday' : 'widget.leftToday');
  const target = t('widget.target', { amount: format.rounded(targeted) });
  const cycleLeft = t(`widget.${described.cycleSide}`, { amount: described.cycleLeftAmount });
  const cycleUsed = t('widget.used', { amount: format.amount(budget.usedBytes) });
  const count = budget.cycle.daysLeft;
  const spoken = [`${amount} ${caption}`, target, ...(described.note ? [described.note] : [])];

  return {
    amount,
    caption,
    target,
    usedOfTarget: t('widget.usedOfTarget', {
      used: used.unit === targeted.unit ? format.number(used.value) : format.rounded(used),
      target: format.rounded(targeted),
    }),
    note: described.note ?? '',
    cycleTitle: t('cycle.title').toUpperCase(),
    cycleLeft,
    cycleDetail: `${cycleUsed} · ${t('common.days', { count })}`,
    stamp,
    ringDescription: spoken.join('. '),
    overviewDescription: [
      ...spoken,
      `${t('cycle.title')}: ${cycleUsed}, ${cycleLeft}`,
      t('cycle.daysLeft', { count }),
    ].join('. '),
  };
}

function faceOf(budget: Budget, read: Moment, clock: Clock, words: Words): WidgetFace {
  const { t, format } = words;
  const [validFromMs, expiresAtMs] = midnightsOf(clock, singleDay(read.today));
  const stamp = `${format.date(read.today)}, ${format.time(clock.wallTime(read.now).slice(11))}`;

  // One text for each age that the widget can reach today, since it cannot word one itself.
  const staleStamps: WidgetFace['staleStamps'] = [];
  for (
    let age = NOT_LIVE_AFTER_MS;
    read.now + age < expiresAtMs;
    age += HOUR_MS - (age % HOUR_MS)
  ) {
    const text = `${t('freshness.notLive', { age: format.age(age) })} · ${stamp}`;
    staleStamps.push({ fromMs: read.now + age, text });
  }

  return {
    zone: read.zone,
    validFromMs,
    expiresAtMs,
    staleStamps,
    ringFraction: budget.ringFraction,
    cycleFraction: fractionOf(budget.usedBytes, budget.allowanceBytes),
    planUsedUp: budget.standing === 'planUsedUp',
    texts: textsOf(budget, stamp, words),
  };
}

function promptOf({ plan, access }: AppState, { t }: Words): WidgetSnapshot['prompt'] {
  if (!plan) return { icon: 'mark', text: t('widget.noPlan') };
  if (access !== 'granted') return { icon: 'lock', text: t('widget.noAccess') };
  return { icon: 'refresh', text: t('widget.expired') };
}

export function buildSnapshot(state: AppState, clock: Clock, words: Words): WidgetSnapshot {
  const budget = selectBudget(state);
  const { accent } = state.preferences;
  return {
    leftTodayBytes: budget?.leftTodayBytes ?? 0,
    targetTodayBytes: Math.round(budget?.today.targetBytes ?? 0),
    usedTodayBytes: budget?.usedTodayBytes ?? 0,
    cycleUsedBytes: budget?.usedBytes ?? 0,
    cycleLeftBytes: budget?.cycleLeftBytes ?? 0,
    daysLeft: budget?.cycle.daysLeft ?? 0,
    computedAt: new Date(clock.now()).toISOString(),
    face: budget && state.lastRead && faceOf(budget, state.lastRead, clock, words),
    prompt: promptOf(state, words),
    colors: { light: colorsOf(accent, 'light', budget), dark: colorsOf(accent, 'dark', budget) },
  };
}
