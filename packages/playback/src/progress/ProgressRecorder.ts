import type { Playable } from '../model/playable';
import { isLiveKind } from '../model/state';
import { END_MARGIN_SEC, SAVE_EVERY_SEC } from '../timings';

/** Follows the position of a film or episode, and saves it once it can be trusted. */
export class ProgressRecorder {
  positionSec: number;
  durationSec: number | null = null;

  private readonly live: boolean;
  private hasPlayed = false;
  private savedAtSec: number | null = null;
  private unsavedSeconds = 0;

  constructor(private readonly playable: Playable) {
    this.live = isLiveKind(playable.kind);
    this.positionSec = this.live ? 0 : playable.startAtSec;
  }

  /** With no known length, an end can only be taken at its word. */
  get isAtEnd(): boolean {
    const { live, durationSec, positionSec } = this;
    return !live && (durationSec === null || positionSec >= durationSec - END_MARGIN_SEC);
  }

  /** Engines report an unknown length as zero, NaN, infinity or a negative number. */
  measured(durationSec: number): void {
    if (!this.live && Number.isFinite(durationSec) && durationSec > 0) {
      this.durationSec = durationSec;
    }
  }

  moved(positionSec: number): void {
    this.hasPlayed = true;
    this.jumped(positionSec);
  }

  jumped(positionSec: number): void {
    if (!this.live) {
      this.positionSec = Math.max(0, Math.min(positionSec, this.durationSec ?? Infinity));
    }
  }

  playedSecond(): void {
    this.unsavedSeconds += 1;
    if (this.unsavedSeconds >= SAVE_EVERY_SEC) {
      this.save();
    }
  }

  /** Saving an unchanged position would beat newer progress from another device. */
  save(): void {
    const { durationSec, positionSec } = this;
    this.unsavedSeconds = 0;
    if (this.hasPlayed && durationSec !== null && positionSec !== this.savedAtSec) {
      // Some providers refuse with a short notice video, which must not mark the film finished.
      if (durationSec >= (this.playable.knownDurationSec ?? 0) / 2) {
        this.savedAtSec = positionSec;
        this.playable.saveProgress(positionSec, durationSec);
      }
    }
  }
}
