import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** iOS files each cached reply under its address, and a source's addresses hold its login. */
const withoutUrlCache: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
      tag: 'no-url-cache',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutUrlCache;
