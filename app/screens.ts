/* eslint-disable @typescript-eslint/no-require-imports -- a screen's code loads when it first opens */
import type { ComponentType } from 'react';

import type { PageRoutes, SheetRoutes, TabRoutes } from '../src/navigation/routes';

function lazyScreens<Routes>(loaders: Record<keyof Routes, () => { default: ComponentType }>) {
  const names = Object.keys(loaders) as (keyof Routes)[];
  return names.map((name) => ({ name, getComponent: () => loaders[name]().default }));
}

export const TABS = lazyScreens<TabRoutes>({
  Today: () => require('./tabs/TodayScreen'),
  Statistics: () => require('./tabs/StatisticsScreen'),
  Settings: () => require('./tabs/SettingsScreen'),
});

export const PAGES = lazyScreens<PageRoutes>({
  Day: () => require('./statistics/DayScreen'),
  App: () => require('./statistics/AppScreen'),
  Cycle: () => require('./statistics/CycleScreen'),
  EarlierCycles: () => require('./statistics/EarlierCyclesScreen'),
  Extras: () => require('./settings/ExtrasScreen'),
  FreeApps: () => require('./settings/FreeAppsScreen'),
  Alerts: () => require('./settings/AlertsScreen'),
  Widgets: () => require('./settings/WidgetsScreen'),
  Appearance: () => require('./settings/AppearanceScreen'),
  Language: () => require('./settings/LanguageScreen'),
  About: () => require('./settings/AboutScreen'),
});

export const SHEETS = lazyScreens<SheetRoutes>({
  Renewal: () => require('./sheets/RenewalSheet'),
  AccessHelp: () => require('./sheets/AccessHelpSheet'),
  Why: () => require('./sheets/WhySheet'),
  Entry: () => require('./sheets/EntrySheet'),
  MatchCarrier: () => require('./sheets/MatchCarrierSheet'),
  PastMatch: () => require('./sheets/PastMatchSheet'),
  Rollover: () => require('./sheets/RolloverSheet'),
  Reserve: () => require('./sheets/ReserveSheet'),
  PackRenewed: () => require('./sheets/PackRenewedSheet'),
  Export: () => require('./sheets/ExportSheet'),
});
