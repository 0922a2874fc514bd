import type { Account, ItemKind, Network, Verdict } from '@iptv-player/sources';
import type { EngineFormat } from './engine';
import type { Failure } from './failure';

export interface Candidate {
  url: string;
  format: EngineFormat;
  /** The provider does not offer it, so its failing says nothing about the stream. */
  guessed: boolean;
}

export interface StreamPlan {
  /** In the order to try. Each is safe to hand to this platform's engine. */
  candidates: Candidate[];
  /** Why a form of the stream was left out. It is the answer when the provider has no other. */
  refusal: Failure | null;
}

export interface LanguagePreferences {
  audioLanguage: string | null;
  /** A language code, `off`, or null for the source's default. */
  subtitleLanguage: string | null;
}

export interface PanelAnswer {
  verdict: Verdict;
  account: Account | null;
}

/** One channel, film or episode, with everything that playing it needs from outside. */
export interface Playable {
  kind: ItemKind;
  title: string;
  plan: StreamPlan;
  headers: Record<string, string>;
  /** The entry names headers that this platform cannot send. */
  headersDropped: boolean;
  startAtSec: number;
  /** The length that was saved with its progress, if it has any. */
  knownDurationSec: number | null;
  languages: LanguagePreferences;
  network: Network;
  /** Null for a playlist, which has no account to ask about. */
  askPanel: ((signal: AbortSignal) => Promise<PanelAnswer>) | null;
  saveProgress(positionSec: number, durationSec: number): void;
  rememberFormat(format: EngineFormat): void;
  rememberLanguages(changes: Partial<LanguagePreferences>): void;
}
