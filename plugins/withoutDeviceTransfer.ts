import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // The rules are a resource of modules/gigaday-android.
    application.$['android:dataExtractionRules'] = '@xml/gigaday_no_extraction';
    return mod;
  });

export default withoutDeviceTransfer;
