export const REMOTE_KEYS = [
  'left',
  'right',
  'up',
  'down',
  'select',
  'channelUp',
  'channelDown',
  'playPause',
  'play',
  'pause',
  'captions',
  'menu',
  'info',
] as const;
export type RemoteKey = (typeof REMOTE_KEYS)[number];

/** A press is one `tap`, or a `hold` and later its `release`. A browser taps before it holds. */
export type KeyListener = (key: RemoteKey, phase: 'tap' | 'hold' | 'release') => void;
