import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ML_KIT_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';

// react-native-device-info starts this client on load. It finds it by reflection, and does without.
const withoutInstallReferrer: ConfigPlugin = config =>
  withAppBuildGradle(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: 'configurations.configureEach { exclude group: "com.android.installreferrer" }',
      tag: 'no-install-referrer',
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

// expo-camera's manifest asks Play to download ML Kit even with its scanner switched off.
const withoutMlKitDownload: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    mod.modResults = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, ML_KIT_DOWNLOAD);
    const removal = { $: { 'android:name': ML_KIT_DOWNLOAD, 'tools:node': 'remove' } };
    application['meta-data'] = [...(application['meta-data'] ?? []), removal];
    return mod;
  });

const withoutPlayServices: ConfigPlugin = config =>
  withoutMlKitDownload(withoutInstallReferrer(config));

export default withoutPlayServices;
