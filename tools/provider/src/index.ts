export { makeLargeSource } from './large/makeLargeSource';
export type { LargeCounts, LargeSource, LargeSourceOptions } from './large/makeLargeSource';
