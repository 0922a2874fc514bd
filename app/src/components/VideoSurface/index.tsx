import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette } from '@themes/palette';
import { Output } from './Output';
import { useShowsPicture } from './useShowsPicture';

interface VideoSurfaceProps {
  style?: StyleProp<ViewStyle>;
}

/**
 * Shows the app's one player. Several can be mounted at once, and the picture moves between them
 * without touching the stream. Keep it mounted for radio too: Android's background service needs it.
 */
export const VideoSurface = ({ style }: VideoSurfaceProps): ReactElement => {
  const showsPicture = useShowsPicture();
  return <View style={[styles.surface, style]}>{showsPicture && <Output />}</View>;
};

const styles = StyleSheet.create({
  surface: { backgroundColor: palette.ground, overflow: 'hidden', pointerEvents: 'none' },
});
