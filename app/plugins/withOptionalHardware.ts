import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Touchscreen and leanback belong to config-tv, which adds none of its features if one is present.
const OPTIONAL = ['camera', 'camera.autofocus', 'microphone', 'wifi'].map(
  name => `android.hardware.${name}`,
);

/** Play infers required hardware from permissions, and hides the app from devices that lack it. */
const withOptionalHardware: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(({ $ }) => !OPTIONAL.includes($['android:name'])),
      ...OPTIONAL.map(name => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return mod;
  });

export default withOptionalHardware;
