import { systemClock } from '@iptv-player/sources';

import { browserEngine } from './web/browserEngine';

export { warmUpReaders as warmUpEngine } from './web/readers';

export const playerClock = systemClock;
export const engine = browserEngine();
export const hasPictureInPicture = (): boolean => document.pictureInPictureEnabled === true;
