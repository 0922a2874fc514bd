import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Focusable, type FocusableProps } from '@components/Focus/Focusable';
import { ProgressBar } from '@components/Status/ProgressBar';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import { usePosition } from './usePosition';
import type { Seeking } from './useSeeking';

interface Props extends Pick<FocusableProps, 'onPress' | 'onFocus' | 'onBlur'> {
  seeking: Seeking;
  /** Left and right move it. */
  armed: boolean;
}

/** As wide as everything around it, so that left and right find nothing else to move the focus to. */
export const RemoteSeekBar: FC<Props> = ({ seeking, armed, ...events }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { positionSec, durationSec, position, duration, spoken } = usePosition(seeking);
  const fraction = durationSec ? Math.min(1, positionSec / durationSec) : 0;
  return (
    <Focusable
      role="slider"
      label={t('player.position')}
      aria-valuetext={spoken}
      highlight="none"
      style={styles.bar}
      {...events}>
      <AppText strong={armed} style={styles.time}>
        {position}
      </AppText>
      <View style={styles.track}>
        <ProgressBar fraction={fraction} style={[styles.line, armed && styles.armedLine]} />
        {armed && <View style={[styles.knob, { left: `${Math.round(fraction * 100)}%` }]} />}
      </View>
      <AppText style={[styles.time, styles.end]}>{duration}</AppText>
    </Focusable>
  );
};

const useStyles = defineStyles(({ size }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: size(8, 16), height: size(40, 56) },
  time: { minWidth: size(48, 88), fontVariant: ['tabular-nums'] },
  end: { textAlign: 'right' },
  track: { flex: 1, height: '100%', justifyContent: 'center' },
  line: { backgroundColor: palette.secondary },
  armedLine: { height: size(6, 10) },
  knob: {
    position: 'absolute',
    width: size(8, 12),
    height: size(24, 40),
    marginLeft: -size(4, 6),
    backgroundColor: palette.text,
  },
}));
