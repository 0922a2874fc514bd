import type { Track, Tracks } from '@iptv-player/playback';
import type { AudioTrack, SubtitleTrack, VideoPlayer } from 'expo-video';

type NativeTrack = AudioTrack | SubtitleTrack;

/** iOS gives a track no id, and tells tracks apart by language and label. */
const idOf = (track: NativeTrack): string => track.id ?? `${track.language} ${track.label}`;

// `label` is only the language's name in the system's language; `name` is the stream's own.
const toTrack = (track: NativeTrack): Track => ({
  id: idOf(track),
  language: track.language ?? null,
  label: track.name ?? null,
  isDefault: track.isDefault ?? false,
});

export const findTrack = (tracks: NativeTrack[], id: string | null): NativeTrack | null =>
  tracks.find(track => idOf(track) === id) ?? null;

export const tracksOf = (player: VideoPlayer): Tracks => {
  const { audioTrack } = player;
  return {
    audio: player.availableAudioTracks.map(toTrack),
    subtitles: player.availableSubtitleTracks.map(toTrack),
    activeAudioId: audioTrack ? idOf(audioTrack) : null,
  };
};

/** With no decoder for the picture, Android plays the sound over black and reports nothing. */
export const lacksVideoDecoder = (player: VideoPlayer): boolean => {
  const tracks = player.availableVideoTracks;
  return tracks.length > 0 && tracks.every(track => !track.isSupported) && !player.videoTrack;
};
