import type { Provider } from '@iptv-player/provider';

/** Each time that a stream was asked for, as `ID.EXTENSION`. Its playlists and parts are left out. */
export const streamsOpened = ({ requests }: Provider) =>
  requests
    .filter(({ kind }) => kind === 'stream')
    .map(({ streamId, url }) => `${streamId}${/\.\w+$/.exec(url)?.[0] ?? ''}`);
