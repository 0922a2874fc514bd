import type { Preferences, Source } from '@iptv-player/library';

import { getLibrary } from '@services/library';

export interface SourceSettings {
  source: Source;
  /** The format that last worked, by kind of item. */
  formats: Record<string, string>;
}

interface PlaySettings {
  preferences: Preferences;
  sources: SourceSettings[];
}

const FORMAT_FACT = 'streamFormats';

let kept: Promise<PlaySettings> | null = null;

const read = async (): Promise<PlaySettings> => {
  const { sources, preferences, facts } = getLibrary();
  const withFormats = async (source: Source): Promise<SourceSettings> => ({
    source,
    formats: JSON.parse((await facts.get(FORMAT_FACT, source.id)) ?? '{}'),
  });
  return {
    preferences: await preferences.get(),
    sources: await Promise.all((await sources.all()).map(withFormats)),
  };
};

/** Reads them anew. It is called whenever they change, so that no tap waits for the database. */
export const refreshPlaySettings = (): Promise<PlaySettings> => {
  kept = read();
  return kept;
};

export const playSettings = (): Promise<PlaySettings> =>
  kept?.catch(refreshPlaySettings) ?? refreshPlaySettings();

export const rememberFormat = (
  { source, formats }: SourceSettings,
  kind: string,
  format: string,
): void => {
  if (formats[kind] !== format) {
    formats[kind] = format;
    getLibrary()
      .facts.set(FORMAT_FACT, JSON.stringify(formats), source.id)
      // Losing it costs only one more fallback.
      .catch(() => null);
  }
};
