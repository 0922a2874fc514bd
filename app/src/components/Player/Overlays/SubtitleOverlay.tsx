import { textAt } from '@iptv-player/playback';
import { useSyncExternalStore, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/Typography/AppText';
import { useObservable } from '@hooks/useObservable';
import { playbackPosition } from '@services/player';
import type { DownloadedSubtitles } from '@services/subtitles/DownloadedSubtitles';
import { palette } from '@themes/palette';
import { LINE_HEIGHT } from '@themes/typography';

const SMALLEST_TEXT = 14;
const TEXT_TO_PICTURE = 0.045;
const MAX_LINES = 6;

interface Props {
  subtitles: DownloadedSubtitles;
  pictureHeight: number;
  /** The room that controls and the side panel take up. */
  bottom: number;
  right: number;
}

/** Draws downloaded subtitles, and redraws only when the words change. */
export const SubtitleOverlay: FC<Props> = ({ subtitles, pictureHeight, bottom, right }) => {
  const { shown, cues, choice } = useObservable(subtitles.state);
  const text = useSyncExternalStore(playbackPosition.subscribe, () =>
    shown ? textAt(cues, playbackPosition.get(), choice?.delayMs ?? 0) : '',
  );
  if (!text) return null;
  const fontSize = Math.max(SMALLEST_TEXT, Math.round(pictureHeight * TEXT_TO_PICTURE));
  const sized = { fontSize, lineHeight: fontSize * LINE_HEIGHT, paddingHorizontal: fontSize / 2 };
  return (
    <View style={[styles.place, { bottom, right }]}>
      <AppText centered numberOfLines={MAX_LINES} style={[styles.text, sized]}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, alignItems: 'center', pointerEvents: 'none' },
  text: { maxWidth: '92%', paddingVertical: 2, backgroundColor: palette.veil },
});
