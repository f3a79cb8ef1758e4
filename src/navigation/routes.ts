import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../calendar/dates';
import type { DatedList } from '../plan/entries';
import type { CarrierMatch, Plan } from '../plan/plan';

export type TabRoutes = {
  Today: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type PageRoutes = {
  Day: { date: LocalDate };
  /** Both are about the cycle that holds `date`. */
  App: { uid: number; label: string; date: LocalDate };
  Cycle: { date: LocalDate };
  EarlierCycles: undefined;
  Extras: undefined;
  FreeApps: { adding: Plan['freeApps'] } | undefined;
  Alerts: undefined;
  Widgets: undefined;
  Appearance: undefined;
  Language: undefined;
  About: undefined;
};

export type SheetRoutes = {
  Renewal: undefined;
  AccessHelp: undefined;
  Why: undefined;
  Entry: { list: DatedList; id?: number };
  MatchCarrier: undefined;
  PastMatch: { match: CarrierMatch };
  Rollover: undefined;
  Reserve: undefined;
  PackRenewed: undefined;
  Export: { date: LocalDate };
};

export type Routes = PageRoutes &
  SheetRoutes & {
    Setup: undefined;
    Permission: undefined;
    Tabs: NavigatorScreenParams<TabRoutes>;
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can merge
    interface RootParamList extends Routes {}
  }
}
