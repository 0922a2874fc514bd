import { useContext, useState, type FC, type ReactNode } from 'react';
import {
  Pressable,
  type AccessibilityProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { InvertedContext } from '@components/Typography/tone';
import { LONG_PRESS_MS } from '@configs/timings';
import { useStableCallback } from '@hooks/useStableCallback';
import { isTv } from '@services/device';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import { useFocusTarget } from './useFocusTarget';

export interface FocusableProps extends AccessibilityProps {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** A long touch, or OK held. */
  onLongPress?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
  disabled?: boolean;
  /** On TV, takes focus when this turns true. */
  preferred?: boolean;
  /** On TV, the D-pad lands here when it comes into the group, in place of the control last used. */
  entrance?: boolean;
  /** How focus shows. With `none`, the children draw it. */
  highlight?: 'invert' | 'none';
  /** Light even without focus. */
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((focused: boolean) => ReactNode);
}

/** The one control behind everything that can be touched or reached by the D-pad. */
export const Focusable: FC<FocusableProps> = ({
  label,
  onPress,
  onLongPress,
  onFocus,
  onBlur,
  disabled = false,
  preferred = false,
  entrance = false,
  highlight = 'invert',
  filled = false,
  role = 'button',
  style,
  children,
  ...accessibility
}) => {
  const styles = useStyles();
  const target = useFocusTarget<View>({
    enabled: !disabled,
    preferred,
    entrance,
    onPress,
    onLongPress,
  });
  // Android phones hand focus to a control unasked, and a tap focuses a browser's button.
  const focused = isTv && target.focused;
  // When focus leaves with OK still down, the key-up goes elsewhere and the press never ends.
  const [abandoned, setAbandoned] = useState(false);
  const hold = useStableCallback(() => !abandoned && onLongPress?.());
  const light = filled || (focused && highlight === 'invert');
  const onLight = useContext(InvertedContext);
  return (
    <Pressable
      ref={target.ref}
      role={role}
      aria-label={label}
      {...accessibility}
      disabled={disabled}
      focusable={!disabled}
      delayLongPress={LONG_PRESS_MS}
      onPress={onPress && (() => onPress())}
      onPressIn={() => setAbandoned(false)}
      onLongPress={onLongPress && hold}
      onFocus={() => {
        target.onFocus();
        onFocus?.();
      }}
      onBlur={() => {
        setAbandoned(true);
        target.onBlur();
        onBlur?.();
      }}
      style={({ pressed }) => [
        style,
        light && styles.light,
        pressed && !abandoned && styles.pressed,
        disabled && styles.disabled,
      ]}>
      <InvertedContext value={light || onLight}>
        {typeof children === 'function' ? children(focused) : children}
      </InvertedContext>
    </Pressable>
  );
};

const useStyles = defineStyles(() => ({
  light: { backgroundColor: palette.text, borderColor: palette.text },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
