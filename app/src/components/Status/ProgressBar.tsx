import type { FC } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

interface Props {
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar: FC<Props> = ({ fraction, style }) => {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  track: { height: size(3, 5), backgroundColor: palette.field },
  fill: { height: '100%', backgroundColor: palette.progress },
}));
