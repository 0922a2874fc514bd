import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'no_data_extraction';
const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap(name => [
  name,
  `device_${name}`,
]);
const EVERYTHING = {
  exclude: [...DOMAINS, 'external'].map(domain => ({ $: { domain, path: '.' } })),
};

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
const withoutBackups: ConfigPlugin = config => {
  const withRules = withDangerousMod(config, [
    'android',
    async mod => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: `${resources}/xml/${RULES}.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, mod => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return mod;
  });
};

export default withoutBackups;
