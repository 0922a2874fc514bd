import type { FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '@themes/palette';
import { Picture, type Pictured } from './Picture';

interface Props {
  item: Pictured;
  /** A wide picture, which covers the rest once it has loaded. */
  backdrop?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Fills a wide frame with a poster or logo of any shape, whole, over a blur of itself. */
export const Artwork: FC<Props> = ({ item, backdrop, style }) => (
  <View style={[styles.frame, style]}>
    {item.image && <Picture item={{ ...item, name: '' }} blurRadius={24} style={styles.blur} />}
    <Picture item={item} fit="contain" style={styles.whole} />
    {backdrop && <Picture item={{ ...item, image: backdrop, name: '' }} style={styles.whole} />}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.panel },
  blur: { ...StyleSheet.absoluteFill, opacity: 0.45, transform: [{ scale: 1.3 }] },
  whole: { ...StyleSheet.absoluteFill, backgroundColor: palette.clear },
});
