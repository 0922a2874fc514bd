import './native';

// Under Node, @exodus/bytes takes the global TextDecoder for a complete one, which Expo's is not.
jest.mock('expo/src/winter/TextDecoder', () => ({
  TextDecoder: class extends require('node:util').TextDecoder {},
}));

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(() => Promise.resolve()) }));
