import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

export interface HandedStream {
  url: string;
  title: string;
  headers: Record<string, string>;
}

const ACTIVITY_NEW_TASK = 0x10000000;

/** Gives a stream to another app. It rejects when none can take it. */
export const handOver = async ({ url, title }: HandedStream): Promise<void> => {
  if (Platform.OS === 'ios') {
    await Linking.openURL(`vlc-x-callback://x-callback-url/stream?url=${encodeURIComponent(url)}`);
    return;
  }
  // Android matches schemes in lower case, and without a type would offer browsers for http.
  const data = url.replace(/^[^:]+/, scheme => scheme.toLowerCase());
  await startActivityAsync('android.intent.action.VIEW', {
    data,
    type: data.startsWith('http') ? 'video/*' : undefined,
    flags: ACTIVITY_NEW_TASK,
    extra: { title },
  });
};
