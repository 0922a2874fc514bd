import type { Track, Tracks, VideoEngine } from '../model/engine';
import type { LanguagePreferences, Playable } from '../model/playable';
import type { TrackState } from '../model/state';
import { languageCode } from './languages';

export const SUBTITLES_OFF = 'off';

const NO_TRACKS: Tracks = { audio: [], subtitles: [], activeAudioId: null };
const PARTIAL_TRACK = /forced|zorunlu|commentary|description/i;

const defaultOf = (tracks: Track[]): Track | undefined => tracks.find(track => track.isDefault);

function inLanguage(tracks: Track[], language: string | null): Track | undefined {
  const code = languageCode(language);
  const matches = code ? tracks.filter(track => languageCode(track.language) === code) : [];
  const whole = matches.filter(track => !PARTIAL_TRACK.test(track.label ?? ''));
  return defaultOf(whole) ?? whole[0] ?? matches[0];
}

/** An id alone can name another track once the stream is open in another format. */
const findAgain = (tracks: Track[], picked: Track | null): Track | undefined =>
  tracks.find(({ id, language }) => id === picked?.id && language === picked.language);

/** Picks audio and subtitles by the viewer's languages, again for each opening of the stream. */
export class TrackChooser {
  private tracks = NO_TRACKS;
  private languages: LanguagePreferences;
  private pickedAudio: Track | null = null;
  private pickedSubtitle: Track | null = null;

  constructor(
    private readonly engine: VideoEngine,
    private readonly playable: Playable,
    private readonly publish: (state: TrackState) => void,
    private subtitlesHeld: boolean,
  ) {
    this.languages = playable.languages;
  }

  found(tracks: Tracks): void {
    this.tracks = tracks;
    this.apply();
  }

  chooseAudio(id: string): void {
    const track = this.tracks.audio.find(other => other.id === id);
    if (track) {
      this.pickedAudio = track;
      this.prefer('audioLanguage', languageCode(track.language));
    }
  }

  chooseSubtitle(id: string | null): void {
    const track = this.tracks.subtitles.find(other => other.id === id) ?? null;
    if (track || id === null) {
      this.pickedSubtitle = track;
      this.subtitlesHeld = false;
      this.prefer('subtitleLanguage', track ? languageCode(track.language) : SUBTITLES_OFF);
    }
  }

  /** Keeps embedded subtitles off while others are drawn, and leaves the preference alone. */
  holdSubtitles(held: boolean): void {
    this.subtitlesHeld = held;
    this.apply();
  }

  private prefer(preference: keyof LanguagePreferences, language: string | null): void {
    if (language) {
      this.languages = { ...this.languages, [preference]: language };
      this.playable.rememberLanguages({ [preference]: language });
    }
    this.apply();
  }

  private wantedSubtitle(): Track | undefined {
    const { subtitles } = this.tracks;
    const { subtitleLanguage } = this.languages;
    const preferred =
      subtitleLanguage === SUBTITLES_OFF
        ? undefined
        : (inLanguage(subtitles, subtitleLanguage) ?? defaultOf(subtitles));
    return this.subtitlesHeld
      ? undefined
      : (findAgain(subtitles, this.pickedSubtitle) ?? preferred);
  }

  private apply(): void {
    const { audio, subtitles, activeAudioId } = this.tracks;
    // With no wish, the engine's own pick stands: only it knows what the device can decode.
    const wantedAudio =
      findAgain(audio, this.pickedAudio) ?? inLanguage(audio, this.languages.audioLanguage);
    const subtitleTrackId = this.wantedSubtitle()?.id ?? null;
    if (wantedAudio && audio.length > 1) {
      this.engine.selectAudio(wantedAudio.id);
    }
    if (subtitles.length > 0) {
      this.engine.selectSubtitle(subtitleTrackId);
    }
    this.publish({
      audioTracks: audio,
      subtitleTracks: subtitles,
      audioTrackId: wantedAudio?.id ?? activeAudioId ?? (defaultOf(audio) ?? audio[0])?.id ?? null,
      subtitleTrackId,
    });
  }
}
