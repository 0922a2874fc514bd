import { DELAY_STEP_MS, MAX_DELAY_MS } from '@iptv-player/playback';
import Slider from '@react-native-community/slider';
import LeftGlyph from 'lucide-static/icons/chevron-left.svg';
import RightGlyph from 'lucide-static/icons/chevron-right.svg';
import MinusGlyph from 'lucide-static/icons/minus.svg';
import PlusGlyph from 'lucide-static/icons/plus.svg';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/Controls/IconButton';
import { Focusable } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { Icon } from '@components/Typography/Icon';
import { isTv } from '@services/device';
import { useRemoteKeys } from '@services/remote/useRemoteKeys';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import { delayText } from '../wording';
import { Remark } from './parts';

interface StepperProps {
  /** Null disables the control. */
  delayMs: number | null;
  onChange(delayMs: number): void;
}

const RemoteStepper: FC<StepperProps> = ({ delayMs, onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const shownMs = delayMs ?? 0;
  useRemoteKeys(key => {
    if (key === 'left') onChange(shownMs - DELAY_STEP_MS);
    if (key === 'right') onChange(shownMs + DELAY_STEP_MS);
  }, focused);
  return (
    <Focusable
      role="slider"
      label={t('player.delay.title')}
      aria-valuetext={delayText(shownMs)}
      disabled={delayMs === null}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={styles.row}>
      <Icon glyph={LeftGlyph} />
      <AppText variant="subheading" centered style={styles.grow}>
        {delayText(shownMs)}
      </AppText>
      <Icon glyph={RightGlyph} />
    </Focusable>
  );
};

const TouchStepper: FC<StepperProps> = ({ delayMs, onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [shownMs, disabled] = [delayMs ?? 0, delayMs === null];
  return (
    <View style={styles.row}>
      <IconButton
        glyph={MinusGlyph}
        label={t('player.delay.earlier')}
        disabled={disabled}
        onPress={() => onChange(shownMs - DELAY_STEP_MS)}
      />
      <Slider
        role="slider"
        aria-label={t('player.delay.title')}
        aria-valuetext={delayText(shownMs)}
        disabled={disabled}
        value={shownMs + MAX_DELAY_MS}
        maximumValue={2 * MAX_DELAY_MS}
        step={DELAY_STEP_MS}
        minimumTrackTintColor={palette.field}
        maximumTrackTintColor={palette.field}
        thumbTintColor={disabled ? palette.field : palette.text}
        thumbSize={16}
        onValueChange={value => onChange(value - MAX_DELAY_MS)}
        style={styles.slider}
      />
      <IconButton
        glyph={PlusGlyph}
        label={t('player.delay.later')}
        disabled={disabled}
        onPress={() => onChange(shownMs + DELAY_STEP_MS)}
      />
      <AppText strong tone={disabled ? 'secondary' : 'text'} style={styles.value}>
        {delayText(shownMs)}
      </AppText>
    </View>
  );
};

const Stepper = isTv ? RemoteStepper : TouchStepper;

export const DelayControl: FC<StepperProps & { whyNot: string }> = ({ whyNot, ...stepper }) => {
  const { t } = useTranslation();
  const hint = t(isTv ? 'player.delay.remoteHint' : 'player.delay.hint');
  return (
    <>
      <Stepper {...stepper} />
      <Remark>{stepper.delayMs === null ? whyNot : hint}</Remark>
    </>
  );
};

const useStyles = defineStyles(({ size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size(48, 80),
    paddingLeft: size(4, 25),
    paddingRight: size(16, 25),
  },
  grow: { flex: 1 },
  slider: { flex: 1, height: 48 },
  value: { minWidth: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
