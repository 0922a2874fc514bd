import {
  AndroidConfig,
  CodeGenerator,
  createRunOncePlugin,
  withAndroidManifest,
  withSettingsGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PUSH_MODULES = ['expo-notifications', 'expo-application'];
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

// Prebuild applies this library's plugin unasked, and with it Apple's push entitlement.
const withoutLibraryPlugin = createRunOncePlugin<void>(config => config, 'expo-notifications');

/**
 * Links the push modules on Android only when enabled. The list in package.json cannot follow a
 * setting, so it covers iOS, and Android's is written into settings.gradle.
 */
const withOptionalPush: ConfigPlugin<{ enabled: boolean }> = (config, { enabled }) => {
  const linked = withSettingsGradle(withoutLibraryPlugin(config), mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `expoAutolinking.exclude = ${JSON.stringify(enabled ? [] : PUSH_MODULES)}`,
      tag: 'optional-push',
      anchor: /expoAutolinking\.useExpoModules\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
  if (!enabled) {
    return linked;
  }
  return withAndroidManifest(linked, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
};

export default withOptionalPush;
