import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

async function allowNetwork(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, NETWORK_PERMISSIONS);
  document.manifest['uses-permission'] = [
    ...(document.manifest['uses-permission'] ?? []),
    ...NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'replace' },
    })),
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** The main manifest blocks the network. Debug manifests outrank it, and they need Metro. */
const withDebugNetwork: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = `${mod.modRequest.platformProjectRoot}/app/src`;
      for (const buildType of DEBUG_BUILD_TYPES) {
        await allowNetwork(`${sources}/${buildType}/AndroidManifest.xml`);
      }
      return mod;
    },
  ]);

export default withDebugNetwork;
