import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Iptv Media Player',
  slug: 'iptv-media-player',
  scheme: 'iptvplayer',
  version: '1.0.0',
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', output: 'single', favicon: './src/assets/brand/favicon.png' },
};

export default config;
