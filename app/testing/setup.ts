import { TextDecoder } from 'node:util';

import './native';

// @exodus/bytes reads the global once, when it loads.
Object.assign(globalThis, { TextDecoder });

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(() => Promise.resolve()) }));
