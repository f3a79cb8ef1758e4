import { GB, MB } from '../src/amounts/units';
import type { PlanChange } from '../src/plan/plan';
import type { PhoneState } from './phone/phone';
import type { Life } from './phone/sampleTraffic';

export interface NamedScenario {
  /** The wall clock that it starts at. The real one, if absent. */
  startsAt?: string;
  plan?: PlanChange;
  life: Life;
  /** Tethered just before the start. */
  burstBytes?: number;
  phone?: Partial<PhoneState>;
}

const life = { days: 92, apps: 60, dayBytes: 410 * MB };
const plan = { amountBytes: 15 * GB, displayUnit: 'GB', renewalDay: 21, mode: 'adaptive' } as const;
const onTrack = { startsAt: '2027-01-08T14:20', plan, life, phone: { access: 'granted' } } as const;

export const SCENARIOS = {
  'first-run': { life },
  'on-track': onTrack,
  'over-target': { ...onTrack, burstBytes: 560 * MB },
  'running-out': { ...onTrack, plan: { ...plan, amountBytes: 12 * GB } },
  'plan-used-up': { ...onTrack, burstBytes: 7.5 * GB },
  'no-usage': { ...onTrack, life: { ...life, days: 0 } },
  'no-access': { ...onTrack, phone: { access: 'denied' } },
  'slow-reads': { ...onTrack, phone: { access: 'granted', fault: 'slow' } },
  'failing-reads': { ...onTrack, phone: { access: 'granted', fault: 'throws' } },
  'all-extras': {
    ...onTrack,
    plan: {
      ...plan,
      pack: { days: 28, renewsOn: '2026-12-08', confirmedOn: '2026-12-08' },
      rollover: true,
      reservePercent: 7,
      freeApps: [{ packageName: 'example.chatter', label: 'Chatter' }],
      topUps: [{ id: 1, date: '2027-01-06', bytes: 2 * GB }],
      bigDays: [{ id: 2, date: '2027-01-16', bytes: 3 * GB }],
      carrierMatches: [
        { id: 0, date: '2026-11-20', figure: 'left', bytes: 10 * GB, gapBytes: 80 * MB },
        { id: 3, date: '2027-01-07', figure: 'used', bytes: GB, gapBytes: 150 * MB },
      ],
    },
  },
  'large-phone': { ...onTrack, life: { days: 762, apps: 600, dayBytes: 330 * MB } },
} satisfies Record<string, NamedScenario>;

export type ScenarioName = keyof typeof SCENARIOS;
