import { maybeCompleteAuthSession } from 'expo-web-browser';

// In the window of a browser sign-in, this hands the result to the app's own window.
maybeCompleteAuthSession();

export const LINK_BASE = location.origin;

export const watchLinks = (listener: (link: string) => void): (() => void) => {
  const link = location.href;
  // A reload must not follow the link again.
  if (location.pathname.startsWith('/pair/')) history.replaceState(null, '', '/');
  const timer = setTimeout(() => listener(link), 0);
  return () => clearTimeout(timer);
};
