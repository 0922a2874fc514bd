import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
// @ts-expect-error React Native exports Networking without a type.
import { Networking } from 'react-native';

import { downloadFolder } from './backlog';
import { stopDownloads } from './spool';

const deleteIfPresent = (folder: Directory): void => {
  if (folder.exists) {
    folder.delete();
  }
};

/** Deletes what downloads left when the app was last ended in the middle of one. */
export const clearOldDownloads = (): void => deleteIfPresent(downloadFolder());

/** Caches cannot be emptied for one source, so pictures and cookies of the others go too. */
export const clearNetworkLeftovers = async (sourceId?: string): Promise<void> => {
  stopDownloads(sourceId);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // Not awaited: Android's cookies belong to the WebView, which some TVs lack.
  Networking.clearCookies(() => {});
  // Android's. On iOS a config plugin turns the URL cache off.
  deleteIfPresent(new Directory(Paths.cache, 'http-cache'));
};
