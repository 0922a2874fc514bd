import type { Topic } from '@iptv-player/library';
import { AppState } from 'react-native';
import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { getLibrary } from '@services/library';
import { watchConnectivity } from '@services/network/connectivity';

export type Subscribe = (listener: () => void) => () => void;

/** A channel that only says "look again". Signals that come while its saga is busy merge into one. */
export const signalChannel = (...sources: Subscribe[]): EventChannel<true> =>
  eventChannel<true>(emit => {
    const stops = sources.map(subscribe => subscribe(() => emit(true)));
    return () => stops.forEach(stop => stop());
  }, buffers.sliding(1));

export const onForeground: Subscribe = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};

export const onReconnect: Subscribe = listener => watchConnectivity(online => online && listener());

export const every =
  (milliseconds: number): Subscribe =>
  listener => {
    const timer = setInterval(listener, milliseconds);
    return () => clearInterval(timer);
  };

export const onTopic =
  (wanted: Topic): Subscribe =>
  listener =>
    getLibrary().subscribe(topic => topic === wanted && listener());
