import { nativeModuleOn } from './nativeModule';

/** Loads index.ts as a new process would. Without a phone, the build lacks the native module. */
export function coldStart(phone) {
  jest.resetModules();
  const expo = jest.requireActual('expo');
  const registerRootComponent = jest.fn();
  const native = phone ? nativeModuleOn(phone) : null;
  jest.doMock('expo', () => ({
    ...expo,
    registerRootComponent,
    requireOptionalNativeModule: (name) =>
      name === 'Gigaday' ? native : expo.requireOptionalNativeModule(name),
  }));

  const splash = { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() };
  jest.doMock('expo-splash-screen', () => splash);
  jest.doMock('@react-native-async-storage/async-storage', () => phone?.storage);
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ uses24hourClock: true }],
  }));
  const registerTask = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');

  require('../../../index');

  const tasks = Object.fromEntries(registerTask.mock.calls);
  const [[Root]] = registerRootComponent.mock.calls;
  return { Root, splash, runTask: () => tasks.GigadayRefresh()({}) };
}
