import { requireOptionalNativeModule } from 'expo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, PermissionsAndroid } from 'react-native';

import { createAndroidServices } from '../../modules/gigaday-android';
import { GB } from '../../src/amounts/units';
import { CHAT, phoneWith, settle, used, VIDEO } from '../support/phone';
import { nativeModuleOn } from './support/nativeModule';
import { captures, sources, textOf } from './support/sources';

const mockFiles = {};

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (content) => (mockFiles[uri] = content) };
  },
}));

const [APRIL_9, APRIL_10, APRIL_11] = [9, 10, 11].map((day) => Date.UTC(2027, 3, day));

function start(options) {
  jest.clearAllMocks();
  const phone = phoneWith(options);
  const native = nativeModuleOn(phone);
  requireOptionalNativeModule.mockReturnValue(native);
  return { phone, native, ...createAndroidServices() };
}

/** Catches the listener that the next subscription to a source adds. */
function nextSubscription(source) {
  const subscription = { remove: jest.fn() };
  source.addEventListener.mockImplementationOnce((_event, fire) =>
    Object.assign(subscription, { fire }),
  );
  return subscription;
}

test('the stand-in has exactly the functions of the Kotlin module', () => {
  const defined = captures(textOf(sources, 'GigadayModule.kt'), /Function\("(\w+)"/g).flat();
  expect(Object.keys(start().native).sort()).toEqual(defined.sort());
});

test('local time comes from the native clock, without waiting', () => {
  const { clock } = start({ zone: 'Asia/Kathmandu' });
  expect(clock.zone()).toBe('Asia/Kathmandu');
  expect(clock.wallTime(clock.now())).toBe('2027-04-10T17:45');
  expect(clock.startOfHour('2027-01-10', 0)).toBe(Date.parse('2027-01-09T18:15Z'));
});

test('days, periods and one app’s days are read for the range asked', async () => {
  const traffic = [
    used('2027-04-09', 5 * GB, { app: VIDEO }),
    used('2027-04-10', GB, { app: CHAT }),
  ];
  const { usage } = start({ traffic });
  expect(await usage.readDaily(APRIL_9, APRIL_10)).toEqual([{ date: '2027-04-09', bytes: 5 * GB }]);
  expect(await usage.readPeriods([APRIL_9, APRIL_10, APRIL_11])).toEqual([5 * GB, GB]);
  expect(await usage.readUidDaily([CHAT.uid], APRIL_9, APRIL_11)).toMatchObject([
    { bytes: 0 },
    { bytes: GB },
  ]);
  expect(await usage.listInstalledApps()).toMatchObject([VIDEO, CHAT]);
});

test('the app list is one query, grouped and named, and a nameless uid keeps its row', async () => {
  const { usage, native } = start({ traffic: [used('2027-04-09', 1, { app: VIDEO })] });
  const row = (uid, bytes) => ({ uid, bytes, foregroundBytes: 1 });
  native.readUids.mockResolvedValue([row(-5, 7), row(10001, 5), row(20001, 4), row(10099, 2)]);
  expect(await usage.readApps(APRIL_9, APRIL_11)).toMatchObject([
    { label: 'Streamly', bytes: 9, foregroundBytes: 2 },
    { kind: 'tethering', bytes: 7 },
    { label: '', bytes: 2 },
  ]);
  expect(native.readUids.mock.calls).toEqual([[APRIL_9, APRIL_11]]);
});

test.each(['ERR_USAGE_DENIED', 'ERR_USAGE_FAILED'])('%s reaches the caller', async (code) => {
  const { usage, native } = start();
  native.readUids.mockRejectedValue({ code });
  await expect(usage.readApps(APRIL_9, APRIL_11)).rejects.toEqual({ code });
});

test.each([
  ['openUsageAccessSettings', ({ usage }) => usage.openSettings()],
  ['openNotificationSettings', ({ notifier }) => notifier.openSettings()],
  ['openBatterySettings', ({ device }) => device.openBatterySettings()],
  ['openAppInfo', ({ device }) => device.openAppInfo()],
])('the app’s own settings page opens only if %s fails', async (name, open) => {
  const services = start();
  open(services);
  await settle();
  expect(Linking.openSettings).not.toHaveBeenCalled();

  services.native[name].mockRejectedValue({ code: 'ERR_NO_SETTINGS_SCREEN' });
  open(services);
  await settle();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the splash screen stays up until the app reveals itself', () => {
  const { lifecycle } = start();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  lifecycle.reveal();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['onVisibilityChange', AppState, ['background', 'active'], [[false], [true]]],
  ['onOpenToday', Linking, [{ url: 'exp+gigaday://metro' }, { url: 'gigaday://today' }], [[]]],
])('%s passes on its own events until it is stopped', (name, source, events, heard) => {
  const { lifecycle } = start();
  const subscription = nextSubscription(source);
  const listener = jest.fn();
  const stop = lifecycle[name](listener);
  events.forEach((event) => subscription.fire(event));
  expect(listener.mock.calls).toEqual(heard);
  stop();
  expect(subscription.remove).toHaveBeenCalled();
});

test('alerts and widget requests reach the native module', async () => {
  const { notifier, widgets, phone } = start();
  await notifier.schedule('today', APRIL_10, 'Over target');
  await notifier.cancel('plan');
  await widgets.setAlertsOn(true);
  expect(await widgets.requestPin('overview')).toBe(true);
  expect(phone.state.getState()).toMatchObject({
    notifications: [{ id: 'today', when: APRIL_10, text: 'Over target' }],
    cancelledNotifications: ['plan'],
    alertsOn: true,
    pinnedWidgets: ['overview'],
  });
});

test('notifications are asked for only while off, and count as on only if one can be posted', async () => {
  const { notifier, native } = start();
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  expect(await notifier.requestPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();

  native.canPostAlerts.mockResolvedValueOnce(false);
  expect(await notifier.requestPermission()).toBe(true);
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');

  native.canPostAlerts.mockResolvedValue(false);
  expect(await notifier.requestPermission()).toBe(false);
});

test('the device tells its version, languages and clock style, and ticks', () => {
  const { device } = start();
  expect(device.appVersion).toBe('1.2.3');
  expect(device.languageTags()).toEqual(['pt-BR', 'en-US']);
  expect(device.uses24HourClock()).toBe(false);
  device.tick();
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
});

test('an export is written to the cache and offered as CSV', async () => {
  await start().device.shareCsv('days.csv', 'a,b');
  expect(mockFiles).toEqual({ 'file:///cache/days.csv': 'a,b' });
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/days.csv', {
    mimeType: 'text/csv',
  });
});
