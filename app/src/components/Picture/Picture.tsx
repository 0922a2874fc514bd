import type { Item } from '@iptv-player/library';
import { Image } from 'expo-image';
import { useMemo, useState, type FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@components/Typography/AppText';
import { imageSource } from '@services/network/images';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

export type Pictured = Pick<Item, 'sourceId' | 'name' | 'image'>;

interface Props {
  /** Its name's initials stand in until the picture arrives, or if it never does. */
  item: Pictured;
  /** Logos are shown whole; posters fill their frame. */
  fit?: 'contain' | 'cover';
  blurRadius?: number;
  style?: StyleProp<ViewStyle>;
}

const initials = (name: string): string =>
  name
    .split(/[\s:|()[\]-]+/, 3)
    .map(word => Array.from(word)[0] ?? '')
    .filter(Boolean)
    .slice(0, 2)
    .join('');

export const Picture: FC<Props> = ({ item, fit = 'cover', blurRadius, style }) => {
  const { image: uri, sourceId, name } = item;
  const styles = useStyles();
  const source = useMemo(() => imageSource(uri, sourceId), [uri, sourceId]);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [deadUri, setDeadUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(!source || loadedUri !== uri) && (
        <AppText variant="subheading" numberOfLines={1} style={styles.initials}>
          {initials(name)}
        </AppText>
      )}
      {source && deadUri !== uri && (
        <Image
          source={source}
          recyclingKey={uri}
          contentFit={fit}
          blurRadius={blurRadius}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setDeadUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = defineStyles(() => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.panel,
  },
  initials: { color: palette.secondary },
}));
