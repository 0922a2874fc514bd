import { SubtitleError, type SubtitleProblem } from '@iptv-player/playback';
import { BackendError } from '@services/backend';
import { reportCrash } from '@services/telemetry';

export type SubtitleTrouble = SubtitleProblem | 'not_set_up' | 'rate_limited' | 'server';

export const troubleOf = (error: unknown): SubtitleTrouble => {
  if (error instanceof SubtitleError) return error.problem;
  if (!(error instanceof BackendError)) {
    reportCrash(error);
    return 'unreadable';
  }
  const named = ['offline', 'not_found', 'not_set_up', 'rate_limited'] as const;
  return named.find(code => code === error.code) ?? 'server';
};
