import { readFileSync } from 'node:fs';
import { DEFAULT_SOURCE_OPTIONS, type SourceOptions } from '@iptv-player/sources';

import { filesIn } from './phone';

/** Opens the library as start-up does. After `quitApp` that is a new run on the same phone. */
export const launch = async () => {
  const services: typeof import('../src/services/library') = require('../src/services/library');
  return { ...services, library: await services.startLibrary() };
};

export const sourceDraft = (id: string, options: Partial<SourceOptions> = {}) => ({
  id,
  type: 'm3u' as const,
  name: `Name of ${id}`,
  options: { ...DEFAULT_SOURCE_OPTIONS, ...options },
});

/** The app's files that hold this text anywhere in their bytes, freed pages included. */
export const filesHolding = (text: string) =>
  [...filesIn('documents'), ...filesIn('cache')].filter(path => readFileSync(path).includes(text));
