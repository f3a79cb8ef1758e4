import type { LocalDate } from './calendar/dates';
import type { UsageSource } from './usage/source';
import type { WidgetKind, WidgetSnapshot } from './widgets/snapshot';

export type Unsubscribe = () => void;

/** The only source of local time: Hermes keeps a stale zone, so `Date`'s local fields can lie. */
export interface Clock {
  now(): number;
  /** An IANA name, such as `Asia/Kathmandu`. */
  zone(): string;
  /** The wall clock at an instant, as `YYYY-MM-DDTHH:mm`. */
  wallTime(ms: number): string;
  /** The instant at which an hour (0 to 23) of a day begins, or the first one after it if skipped. */
  startOfHour(date: LocalDate, hour: number): number;
}

export interface Lifecycle {
  /** Fires with true on each return to the foreground, and with false on leaving it. */
  onVisibilityChange(listener: (visible: boolean) => void): Unsubscribe;
  /** Fires when a widget or an alert is tapped while the screens are mounted. */
  onOpenToday(listener: () => void): Unsubscribe;
  /** Takes the splash screen down. */
  reveal(): void;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface WidgetHost {
  /** Copies the snapshot to the home screen's widgets and redraws them. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Asks the launcher to place a widget. False if this launcher cannot be asked. */
  requestPin(kind: WidgetKind): Promise<boolean>;
  /** Alerts keep the background refresh going without a widget, and with the screen off. */
  setAlertsOn(on: boolean): Promise<void>;
}

export interface Notifier {
  /** Posts now, stamped with the instant `when`, in place of any earlier one with this id. */
  schedule(id: string, when: number, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): void;
}

export interface Device {
  appVersion: string;
  /** The user's languages as BCP 47 tags, most wanted first. */
  languageTags(): string[];
  uses24HourClock(): boolean;
  /** A light haptic tick. */
  tick(): void;
  /** Opens Android's App info page for a package, or for this app. */
  openAppInfo(packageName?: string): void;
  openBatterySettings(): void;
  /** Offers a CSV file through the share sheet. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

/** All that the app needs from the phone. An entry point hands it in. */
export interface Services {
  usage: UsageSource;
  clock: Clock;
  lifecycle: Lifecycle;
  storage: Storage;
  widgets: WidgetHost;
  notifier: Notifier;
  device: Device;
}
