import { MAX_LENGTH } from '@iptv-player/contract';
import type { PlayRef, SubtitleChoice } from '@iptv-player/library';
import {
  clampDelay,
  decodeSubtitles,
  downloadSubtitles,
  readSubtitles,
  type Cue,
  type SubtitleFile,
} from '@iptv-player/playback';
import { t } from 'i18next';
import debounce from 'lodash.debounce';
import { sessionToken } from '@services/backend';
import { notify } from '@services/dialog';
import { attempt } from '@services/dialog/attempt';
import { getLibrary } from '@services/library';
import { networkFor } from '@services/network/sourceNetwork';
import { reportCrash } from '@services/telemetry';
import { observable } from '@utils/observable';
import type { SubtitleSearch } from './search';
import { troubleOf, type SubtitleTrouble } from './trouble';

const SAVE_DELAY_MS = 400;

type Origin = Omit<SubtitleChoice, 'text'>;

export interface SubtitleState {
  /** It stays on offer for this viewing after it has been switched off. */
  choice: SubtitleChoice | null;
  cues: readonly Cue[];
  shown: boolean;
  busy: boolean;
  trouble: SubtitleTrouble | null;
  /** The last download is still at hand, so it can be read in another encoding. */
  rereadable: boolean;
  encoding: string | null;
}

const NOTHING: SubtitleState = {
  choice: null,
  cues: [],
  shown: false,
  busy: false,
  trouble: null,
  rereadable: false,
  encoding: null,
};

/** One film's or episode's downloaded subtitles. A file that fails leaves the last one showing. */
export class DownloadedSubtitles {
  readonly state = observable(NOTHING);

  private work: AbortController | null = null;
  private download: { file: SubtitleFile; origin: Origin } | null = null;
  /** Once the user has chosen, what is stored can only be older. */
  private touched = false;
  private readonly saveSoon = debounce(() => this.save(), SAVE_DELAY_MS);

  constructor(
    private readonly ref: PlayRef,
    readonly search: SubtitleSearch,
  ) {}

  /** Shows what is remembered, or arrives by sync, until the returned function is called. */
  open(): () => void {
    let isOpen = true;
    const restore = (): void => {
      this.restore(() => isOpen).catch(reportCrash);
    };
    const unsubscribe = getLibrary().subscribe(topic => topic === 'subtitles' && restore());
    restore();
    return () => {
      isOpen = false;
      unsubscribe();
      this.work?.abort();
      this.saveSoon.flush();
    };
  }

  /** Like the other ways to get a file, it resolves to whether that file is now showing. */
  fromSearch(onlineId: string, label: string): Promise<boolean> {
    this.touched = true;
    return this.fetchOnline({ label: label.slice(0, MAX_LENGTH.title), onlineId, delayMs: 0 });
  }

  /** Nothing of the link is kept, not even its file name: any part of it can be a token. */
  fromLink(url: string): Promise<boolean> {
    this.touched = true;
    const network = networkFor(this.ref.sourceId, 'subtitle');
    const origin = { label: '', onlineId: null, delayMs: 0 };
    return this.fetch(origin, signal => downloadSubtitles(network, url, signal));
  }

  async reread(encoding: string): Promise<boolean> {
    const { download } = this;
    this.touched = true;
    return download !== null && this.fetch(download.origin, async () => download.file, encoding);
  }

  show(shown: boolean): void {
    this.touched = true;
    this.work?.abort();
    const { choice } = this.state.get();
    this.change({ shown: shown && choice !== null, busy: false, trouble: null });
    this.save();
  }

  /** Forgets the last failure, before another way is tried. */
  clearTrouble(): void {
    if (this.state.get().trouble) this.change({ trouble: null, rereadable: false });
  }

  setDelay(wantedMs: number): void {
    const { choice } = this.state.get();
    if (!choice) return;
    const delayMs = clampDelay(wantedMs);
    this.touched = true;
    if (this.download) this.download.origin.delayMs = delayMs;
    this.change({ choice: { ...choice, delayMs } });
    this.saveSoon();
  }

  private change(changes: Partial<SubtitleState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  private save(): void {
    const { choice, shown } = this.state.get();
    this.saveSoon.cancel();
    void attempt(getLibrary().subtitles.set(this.ref, shown ? choice : null));
  }

  private async restore(isOpen: () => boolean): Promise<void> {
    const stored = await getLibrary().subtitles.get(this.ref);
    const { choice, cues } = this.state.get();
    const isWanted = (): boolean => isOpen() && !this.touched;
    if (stored?.text) {
      const read = stored.text === choice?.text ? cues : await readSubtitles(stored.text);
      if (isWanted()) this.change({ choice: stored, cues: read, shown: true });
    } else if (stored?.onlineId && (await sessionToken.load())) {
      // Only with an account: a guest's device never contacts the backend unasked.
      if (isWanted()) await this.fetchOnline({ ...stored, onlineId: stored.onlineId });
      if (isWanted() && this.state.get().trouble) notify(t('player.restoreFailed'));
    } else if (isWanted()) {
      this.change(NOTHING);
    }
  }

  private fetchOnline(origin: Origin & { onlineId: string }): Promise<boolean> {
    return this.fetch(origin, async signal => ({
      bytes: await this.search.download(origin.onlineId, signal),
      contentType: null,
    }));
  }

  private async fetch(
    origin: Origin,
    getFile: (signal: AbortSignal) => Promise<SubtitleFile>,
    encoding: string | null = null,
  ): Promise<boolean> {
    this.work?.abort();
    this.work = new AbortController();
    const { signal } = this.work;
    this.change({ busy: true, trouble: null, rereadable: encoding !== null, encoding });
    try {
      const file = await getFile(signal);
      if (signal.aborted) return false;
      this.download = { file, origin };
      const text = decodeSubtitles(file, encoding);
      const cues = await readSubtitles(text);
      if (signal.aborted) return false;
      const choice = { ...origin, text };
      this.change({ choice, cues, shown: true, busy: false, rereadable: true });
      this.save();
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      const trouble = troubleOf(error);
      const rereadable = trouble === 'encoding' || encoding !== null;
      this.change({ busy: false, trouble, rereadable });
      return false;
    }
  }
}
