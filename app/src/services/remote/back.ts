import { BackHandler } from 'react-native';

/** Listens for Back. The newest listener is asked first, and returns true when it has acted. */
export const listenForBack = (listener: () => boolean): (() => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
};
