import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const HERO_DARK = '#082E30';

const config: ExpoConfig = {
  name: 'Gigaday',
  slug: 'gigaday',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.gigaday',
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: HERO_DARK,
      backgroundImage: './assets/icon-background.png',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    blockedPermissions: [
      // From Expo's template, expo-file-system and expo-image.
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // From WorkManager, for kinds of work that this app never asks for.
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
    ],
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    // None of the app's languages runs right to left, so its layout must not either.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: HERO_DARK },
    ],
    './plugins/withDebugNetwork',
    './plugins/withoutDeviceTransfer',
  ],
};

export default config;
