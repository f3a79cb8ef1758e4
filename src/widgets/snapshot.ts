export type WidgetKind = 'ring' | 'overview';

/** Each as `#RRGGBB`. The card and its plain text are neutral, and the same under every accent. */
export interface WidgetColors {
  /** The ring's arc: the accent, or red when over target or used up. */
  ring: string;
  /** The cycle bar's fill. */
  bar: string;
  /** The arc and the fill once the figures are not live. */
  stale: string;
  track: string;
  /** The note under the figures, and its icon. */
  note: string;
  /** A prompt's icon, and the disc behind it. */
  icon: string;
  iconTint: string;
}

export interface WidgetTexts {
  /** "332.0 MB" */
  amount: string;
  /** "left today" */
  caption: string;
  /** "Target 530.0 MB" */
  target: string;
  /** "198.0 of 530.0 MB" */
  usedOfTarget: string;
  /** "Plan used up", "Only 80.0 MB left in your plan", or empty. */
  note: string;
  /** "BILLING CYCLE" */
  cycleTitle: string;
  /** "6.5 GB left" */
  cycleLeft: string;
  /** "8.5 GB used · 13 days" */
  cycleDetail: string;
  /** "Jan 8, 14:20" */
  stamp: string;
  /** What TalkBack says before the stamp. */
  ringDescription: string;
  overviewDescription: string;
}

/** One day's figures, ready to paint. */
export interface WidgetFace {
  /** The figures hold only in this zone, from `validFromMs` until `expiresAtMs`. */
  zone: string;
  validFromMs: number;
  expiresAtMs: number;
  /** Ascending. From the first one's time the figures are not live, and the latest due is shown. */
  staleStamps: { fromMs: number; text: string }[];
  /** Both from 0 to 1. */
  ringFraction: number;
  cycleFraction: number;
  planUsedUp: boolean;
  texts: WidgetTexts;
}

/** Everything the widgets show, finished, so that the native side only paints. */
export interface WidgetSnapshot {
  leftTodayBytes: number;
  targetTodayBytes: number;
  usedTodayBytes: number;
  cycleUsedBytes: number;
  cycleLeftBytes: number;
  daysLeft: number;
  computedAt: string;
  /** Null when there is nothing true to show. The figures above are then zero. */
  face: WidgetFace | null;
  /** Shown when there is no face, or the face no longer holds. */
  prompt: { icon: 'mark' | 'lock' | 'refresh'; text: string };
  colors: { light: WidgetColors; dark: WidgetColors };
}
