import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
// @ts-expect-error React Native exports Networking without a type.
import { Networking } from 'react-native';

import { downloadFolder } from './backlog';
import { stopDownloads } from './spool';

const ANDROID_HTTP_CACHE = 'http-cache';
// iOS keeps these in a folder named after the app's bundle.
const IOS_HTTP_CACHE = /^(Cache\.db|fsCachedData)/;

const clearHttpCache = (): void => {
  for (const folder of Paths.cache.list()) {
    // iOS keeps folders of its own here, which an app may not open.
    if (folder instanceof Directory && !folder.name.startsWith('com.apple.')) {
      folder
        .list()
        .filter(({ name }) => folder.name === ANDROID_HTTP_CACHE || IOS_HTTP_CACHE.test(name))
        .forEach(entry => entry.delete());
    }
  }
};

/** Deletes what downloads left when the app was last ended in the middle of one. */
export const clearOldDownloads = (): void => {
  const folder = downloadFolder();
  if (folder.exists) {
    folder.delete();
  }
};

/** Caches cannot be emptied for one source, so pictures and cookies of the others go too. */
export const clearNetworkLeftovers = async (sourceId?: string): Promise<void> => {
  stopDownloads(sourceId);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // Not awaited: Android's cookies belong to the WebView, which some TVs lack.
  Networking.clearCookies(() => {});
  clearHttpCache();
};
