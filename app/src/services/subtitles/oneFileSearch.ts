import type { SubtitleSearch } from './search';

const SRT = '1\n00:00:02,000 --> 00:00:05,000\nSon vapur dokuzda kalkıyor.\n';

/** The version for tests: whatever the title, it finds one SRT file. */
export const oneFileSearch: SubtitleSearch = {
  find: async title => [{ id: 'only', title, language: 'tr', format: 'srt' }],
  download: async () => new TextEncoder().encode(SRT),
};
