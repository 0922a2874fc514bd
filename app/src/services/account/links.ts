import { APP_SCHEME } from '@iptv-player/contract';
import { Linking } from 'react-native';

/** What links into this app start with. */
export const LINK_BASE = `${APP_SCHEME}:/`;

/** Calls back with the link that started the app, and with each later one. */
export const watchLinks = (listener: (link: string) => void): (() => void) => {
  void Linking.getInitialURL().then(link => link && listener(link));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
};
