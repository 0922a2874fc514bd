export { InsecurePageError, StorageBusyError } from '../storage/errors';
export { getLibrary } from './current';
export { eraseDevice, removeSource } from './erase';
export { startLibrary } from './start';
