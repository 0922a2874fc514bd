import type { EngineFault } from '@iptv-player/playback';
import mpegts from 'mpegts.js';

import { LiveTsLoader } from './LiveTsLoader';
import type { Reader } from './readers';

// Its log lines hold the address.
mpegts.LoggingControl.enableAll = false;

const faultOf = (type: string, detail: string, status: number | undefined): EngineFault => {
  if (detail === mpegts.ErrorDetails.NETWORK_STATUS_CODE_INVALID && status) {
    return { kind: 'http', status };
  }
  if (detail === mpegts.ErrorDetails.MEDIA_FORMAT_UNSUPPORTED) {
    return { kind: 'container' };
  }
  return { kind: type === mpegts.ErrorTypes.NETWORK_ERROR ? 'network' : 'decoder' };
};

export const readTs: Reader = (video, { url, live, startAtSec }, emit) => {
  const reader = mpegts.createPlayer(
    { type: 'mpegts', url, isLive: live },
    {
      enableStashBuffer: false,
      lazyLoad: !live,
      autoCleanupSourceBuffer: true,
      referrerPolicy: 'no-referrer',
      ...(live && { customLoader: LiveTsLoader }),
    },
  );
  reader.on(mpegts.Events.ERROR, (type: string, detail: string, info?: { code?: number }) =>
    emit({ type: 'fault', fault: faultOf(type, detail, info?.code) }),
  );
  // A reply too short to be recognised raises no error, and would leave only the watchdog.
  reader.on(mpegts.Events.LOADING_COMPLETE, () => {
    if (!reader.mediaInfo.mimeType) {
      emit({ type: 'fault', fault: { kind: 'container' } });
    }
  });
  reader.attachMediaElement(video);
  reader.load();
  if (startAtSec > 0) {
    reader.currentTime = startAtSec;
  }
  return { destroy: () => reader.destroy() };
};
