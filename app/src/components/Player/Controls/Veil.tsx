import { useEffect, useState, type FC, type PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '@configs/timings';

interface Props extends PropsWithChildren {
  shown: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children in and out. They stay mounted, so the D-pad finds its last place again. */
export const Veil: FC<Props> = ({ shown, style, children }) => {
  const opacity = useSharedValue(shown ? 1 : 0);
  const [faded, setFaded] = useState(!shown);
  useEffect(() => {
    opacity.value = withTiming(shown ? 1 : 0, { duration: MOTION_MS });
    if (shown) return setFaded(false);
    const timer = setTimeout(() => setFaded(true), MOTION_MS);
    return () => clearTimeout(timer);
  }, [opacity, shown]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      aria-hidden={!shown}
      pointerEvents={shown ? 'box-none' : 'none'}
      style={[StyleSheet.absoluteFill, style, !shown && faded && styles.gone, fade]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ gone: { display: 'none' } });
