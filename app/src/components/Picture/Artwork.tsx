import type { Item } from '@iptv-player/library';
import type { FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '@themes/palette';
import { Picture } from './Picture';

interface Props {
  item: Pick<Item, 'sourceId' | 'name' | 'image'>;
  /** A wide picture, which covers the rest once it has loaded. */
  backdrop?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Fills a wide frame with a poster or logo of any shape, whole, over a blur of itself. */
export const Artwork: FC<Props> = ({ item: { sourceId, name, image }, backdrop, style }) => (
  <View style={[styles.frame, style]}>
    {image && (
      <Picture uri={image} sourceId={sourceId} name="" blurRadius={24} style={styles.blur} />
    )}
    <Picture uri={image} sourceId={sourceId} name={name} fit="contain" style={styles.whole} />
    {backdrop && <Picture uri={backdrop} sourceId={sourceId} name="" style={styles.whole} />}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.panel },
  blur: { ...StyleSheet.absoluteFill, opacity: 0.45, transform: [{ scale: 1.3 }] },
  whole: { ...StyleSheet.absoluteFill, backgroundColor: palette.clear },
});
