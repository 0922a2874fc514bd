import type { AppInfo } from '@iptv-player/contract';
import i18next from 'i18next';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { deviceKind, platform } from '.';

/** All that events and diagnostics say about the device. None of it tells one from another. */
export const appInfo = (): AppInfo => ({
  version,
  platform,
  osVersion: platform === 'web' ? '' : String(Platform.Version),
  deviceKind: deviceKind(),
  language: i18next.language === 'tr' ? 'tr' : 'en',
});
