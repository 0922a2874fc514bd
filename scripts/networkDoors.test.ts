import { Linter } from 'eslint';
import { parser } from 'typescript-eslint';

const doors = require('../lint/networkDoors');

const refusals = (filename: string, code: string) =>
  new Linter()
    .verify(code, [{ files: ['**/*.{ts,tsx}'], languageOptions: { parser } }, ...doors], filename)
    .map(({ message }) => /network doors/.test(message) || message);

test.each([
  'fetch(url)',
  'globalThis.fetch(url)',
  'const { fetch: get } = window',
  'new XMLHttpRequest()',
  'new WebSocket(url)',
  'navigator.sendBeacon(url)',
  'File.downloadFileAsync(url, folder)',
  "import { fetch as get } from 'expo/fetch'",
  "import axios from 'axios'",
  "export { Image } from 'expo-image'",
  "import { Image } from 'react-native'",
  "import { SvgUri } from 'react-native-svg'",
  "import { useVideoPlayer } from 'expo-video'",
  "import('hls.js/dist/hls.light.js')",
  "import { getUniqueId } from 'react-native-device-info'",
  "import NetInfo from '@react-native-community/netinfo'",
])('a screen may not: %s', code => {
  expect(refusals('app/src/screens/HomeScreen/index.tsx', code)).toEqual([true]);
});

test.each([
  ['services/network/transport.ts', "import { fetch } from 'expo/fetch'"],
  ['services/network/transport.web.ts', 'fetch(url)'],
  ['services/backend/http.ts', "import axios from 'axios'"],
  ['services/player/engine.web.ts', "import('hls.js')"],
  ['components/VideoSurface/index.tsx', "import { VideoView } from 'expo-video'"],
  ['components/Picture/index.tsx', "import { Image } from 'expo-image'"],
  ['screens/HomeScreen/index.tsx', "import type { ImageSource } from 'expo-image'"],
  ['screens/HomeScreen/index.tsx', "import { View } from 'react-native'"],
])('%s may: %s', (file, code) => {
  expect(refusals(`app/src/${file}`, code)).toEqual([]);
});

test.each([
  ['app/src/services/player/engine.ts', 'fetch(url)'],
  ['app/src/components/Picture/index.tsx', "import axios from 'axios'"],
  ['packages/sources/src/check.ts', 'fetch(url)'],
])('%s may not use another door: %s', (file, code) => {
  expect(refusals(file, code)).toEqual([true]);
});
