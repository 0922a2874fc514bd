import CheckGlyph from 'lucide-static/icons/check.svg';
import ChevronGlyph from 'lucide-static/icons/chevron-right.svg';
import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { Focusable, type FocusableProps } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { Icon, type Glyph } from '@components/Typography/Icon';
import { useToneColor } from '@components/Typography/tone';
import { defineStyles, useMetrics } from '@themes/metrics';

interface RowProps extends Omit<FocusableProps, 'children'> {
  glyph?: Glyph;
  /** A second line under the label. */
  hint?: string;
  /** The current value, at the right. */
  value?: string;
  /** It leads to another screen. */
  chevron?: boolean;
  trailing?: ReactNode;
  /** For rows of fixed height. */
  singleLine?: boolean;
}

/** A full-width line of a list. It brings its own side padding. */
export const Row: FC<RowProps> = ({
  glyph,
  hint,
  value,
  chevron = false,
  trailing,
  singleLine = false,
  style,
  ...rest
}) => {
  const styles = useStyles();
  const lines = singleLine ? 1 : undefined;
  return (
    <Focusable accessibilityHint={value ?? hint} {...rest} style={[styles.row, style]}>
      {glyph && <Icon glyph={glyph} />}
      <View style={styles.words}>
        <AppText numberOfLines={lines}>{rest.label}</AppText>
        {hint && (
          <AppText variant="caption" tone="secondary" numberOfLines={lines}>
            {hint}
          </AppText>
        )}
      </View>
      {value && (
        <AppText tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {chevron && <Icon glyph={ChevronGlyph} tone="secondary" scale={0.85} />}
    </Focusable>
  );
};

/** The height of a single-line row, for lists of fixed heights. */
export const useRowHeight = (): number => {
  const { size, line } = useMetrics();
  return Math.max(size(52, 80), line('body') + size(16, 24));
};

/** One of several, ticked when chosen. */
export const ChoiceRow: FC<RowProps & { chosen: boolean }> = ({ chosen, ...rest }) => (
  <Row
    role="radio"
    aria-checked={chosen}
    trailing={chosen && <Icon glyph={CheckGlyph} />}
    {...rest}
  />
);

// Drawn here because the platform's switch takes no D-pad focus of ours and no inversion.
const SwitchMark: FC<{ on: boolean }> = ({ on }) => {
  const styles = useStyles();
  const color = useToneColor(on ? 'text' : 'secondary');
  return (
    <View style={[styles.track, on && styles.trackOn, { borderColor: color }]}>
      <View style={[styles.knob, !on && styles.knobOff, { backgroundColor: color }]} />
    </View>
  );
};

interface SwitchProps extends Omit<RowProps, 'onPress'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

export const SwitchRow: FC<SwitchProps> = ({ on, onChange, ...rest }) => (
  <Row
    role="switch"
    aria-checked={on}
    trailing={<SwitchMark on={on} />}
    onPress={() => onChange(!on)}
    {...rest}
  />
);

const useStyles = defineStyles(({ size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(14, 24),
    minHeight: size(52, 80),
    paddingHorizontal: size(16, 25),
    paddingVertical: size(8, 12),
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  track: {
    width: size(46, 72),
    height: size(26, 40),
    paddingHorizontal: size(3, 5),
    borderWidth: 2,
    borderRadius: size(13, 20),
    justifyContent: 'center',
  },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: size(16, 26), height: size(16, 26), borderRadius: size(8, 13) },
  knobOff: { transform: [{ scale: 0.65 }] },
}));
