import type { FC } from 'react';
import { Focusable, type FocusableProps } from '@components/Focus/Focusable';
import { Spinner } from '@components/Status/Spinner';
import { AppText } from '@components/Typography/AppText';
import { Icon, type Glyph } from '@components/Typography/Icon';
import { isTv } from '@services/device';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

interface Props extends Omit<FocusableProps, 'children' | 'highlight' | 'filled'> {
  /** On TV the light fill means focus, so there a primary button only has a brighter outline. */
  variant?: 'primary' | 'outline' | 'plain';
  glyph?: Glyph;
  glyphFilled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export const Button: FC<Props> = ({
  variant = 'outline',
  glyph,
  glyphFilled,
  busy = false,
  onPress,
  style,
  ...rest
}) => {
  const styles = useStyles();
  return (
    <Focusable
      {...rest}
      aria-busy={busy}
      filled={variant === 'primary' && !isTv}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}>
      {busy ? <Spinner /> : glyph && <Icon glyph={glyph} filled={glyphFilled} scale={0.9} />}
      <AppText strong centered style={styles.label}>
        {rest.label}
      </AppText>
    </Focusable>
  );
};

const useStyles = defineStyles(({ size }) => {
  const boxed = {
    minWidth: size(132, 358),
    minHeight: size(48, 80),
    paddingHorizontal: size(18, 32),
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: size(8, 16),
      paddingVertical: size(8, 12),
      borderWidth: size(1, 2),
    },
    primary: { ...boxed, borderColor: palette.text },
    outline: { ...boxed, borderColor: palette.secondary },
    plain: { minHeight: size(48, 70), paddingHorizontal: size(10, 24), borderColor: palette.clear },
    label: { flexShrink: 1 },
  };
});
