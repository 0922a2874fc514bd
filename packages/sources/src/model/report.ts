import type { Account, SourceType } from './connection';
import type { KindCounts } from './sink';

export const VERDICTS = [
  'ok',
  'invalid_address',
  'offline',
  'unreachable',
  'tls',
  'timeout',
  'wrong_credentials',
  'expired',
  'disabled',
  'blocked',
  'rate_limited',
  'server_error',
  'not_a_panel',
  'not_found',
  'malformed_playlist',
  'single_stream',
  'empty',
  'incomplete',
  'too_large',
  'no_space',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const WARNINGS = [
  'no_guide',
  'list_failed',
  'rows_skipped',
  'text_encoding',
  'connections_in_use',
  'expires_soon',
  'unplayable_here',
] as const;
export type Warning = (typeof WARNINGS)[number];

export interface GuideReport {
  found: boolean;
  channels: number;
  until: number | null;
  problem: 'none_named' | 'failed' | 'xz' | 'zip' | 'too_large' | 'no_match' | 'ended' | null;
}

/** Plain data with no secret in it, so it can be stored, logged and shown. */
export interface CheckReport {
  verdict: Verdict;
  /** What answered, which for a `get.php` link can differ from what was asked. */
  type: SourceType;
  httpStatus: number | null;
  warnings: Warning[];
  counts: KindCounts;
  skippedRows: number;
  unplayableRows: number;
  account: Account | null;
  /** Null until the guide has been tried. */
  guide: GuideReport | null;
}

export const CHECK_STEPS = ['address', 'login', 'channels', 'movies', 'series', 'guide'] as const;
export type CheckStep = (typeof CHECK_STEPS)[number];
export type StepState = 'waiting' | 'running' | 'passed' | 'failed' | 'skipped';

export interface CheckProgress {
  steps: Record<CheckStep, StepState>;
  /** Running totals, the list being read included. */
  counts: KindCounts;
  /** The report so far, from the moment the check has succeeded; the rest only adds to it. */
  success: CheckReport | null;
}
