// The app reaches the network through four doors, and each may use only what it needs.
const SOURCE = 'app/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const message = 'Only the network doors may use this: see docs/privacy.md.';

const GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
  'Image',
  'Audio',
];
const GLOBAL_OBJECTS = ['globalThis', 'global', 'window', 'self'];
const METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];

// A whole module, or some of its exports.
const MODULES = {
  'expo/fetch': null,
  axios: null,
  'expo-image': null,
  'expo-video': null,
  'hls.js': null,
  'mpegts.js': null,
  'expo-file-system/legacy': null,
  'expo-file-system': ['DownloadTask', 'UploadTask'],
  'react-native': ['Image', 'ImageBackground', 'Networking'],
  'react-native-svg': ['Image', 'SvgUri', 'SvgFromUri'],
  // These two are no doors, but call out or read identifiers unless used with care.
  '@react-native-community/netinfo': null,
  'react-native-device-info': null,
};

const DOORS = [
  { files: ['services/network/transport{,.web}.ts'], may: ['fetch', 'expo/fetch'] },
  { files: ['services/backend/http.ts'], may: ['axios', 'fetch'] },
  {
    files: ['services/player/**', 'components/VideoSurface/**'],
    may: ['expo-video', 'hls.js', 'mpegts.js'],
  },
  { files: ['components/Picture/**', 'components/Picture.tsx'], may: ['expo-image'] },
  { files: ['services/network/leftovers.ts'], may: ['expo-image', 'react-native'] },
  { files: ['services/network/connectivity.ts'], may: ['@react-native-community/netinfo'] },
  { files: ['services/device/hardware.ts'], may: ['react-native-device-info'] },
];

const rulesAllowing = may => {
  const globals = GLOBALS.filter(name => !may.includes(name));
  const modules = Object.entries(MODULES).filter(([name]) => !may.includes(name));
  const whole = modules.filter(([, names]) => names === null).map(([name]) => name);
  const wholePattern = `^(${whole.join('|').replaceAll('/', '.')})(?![\\w-])`;
  return {
    'no-restricted-globals': ['error', ...globals.map(name => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...GLOBAL_OBJECTS.flatMap(object => globals.map(property => ({ object, property, message }))),
      ...METHODS.map(property => ({ property, message })),
    ],
    'no-restricted-imports': [
      'error',
      {
        paths: modules
          .filter(([, names]) => names !== null)
          .map(([name, importNames]) => ({ name, importNames, message, allowTypeImports: true })),
        patterns: [{ regex: wholePattern, message, allowTypeImports: true }],
      },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: `ImportExpression[source.value=/${wholePattern}/]`, message },
    ],
  };
};

module.exports = [
  { files: [`${SOURCE}/**`, 'app/{App,index}.{ts,tsx}'], ignores: TESTS, rules: rulesAllowing([]) },
  ...DOORS.map(({ files, may }) => ({
    files: files.map(file => `${SOURCE}/${file}`),
    ignores: TESTS,
    rules: rulesAllowing(may),
  })),
  {
    files: ['packages/**'],
    ignores: TESTS,
    rules: { 'no-restricted-globals': rulesAllowing([])['no-restricted-globals'] },
  },
];
