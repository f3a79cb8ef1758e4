import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '../../src/services';
import { createPhone, type PhoneState } from './phone';
import type { Traffic } from './traffic';

// A message, because a timer would wait its 4 ms, and for ever under a test's stopped clock.
const nextTask = () =>
  new Promise<void>((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

const storage: Storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text).then(nextTask),
};

/** Android writes and queries on other threads, so the screen can be drawn before they answer. */
export function createBrowserPhone(traffic: Traffic[], initial: Partial<PhoneState>) {
  return createPhone(storage, traffic, initial, nextTask);
}
