import type { FC, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  /** Read out at once. */
  urgent?: boolean;
  /** For a picture that has only part of the screen. */
  compact?: boolean;
  /** Room at the top for controls that lie over it. */
  topInset?: number;
  /** Reports the height in which all of it would show. */
  onHeight?(height: number): void;
}

/** Takes the picture's place. Its children are the ways on. */
export const Notice: FC<Props> = props => {
  const { title, message, urgent, compact, topInset = 0, onHeight, children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.cover, { paddingTop: topInset }]}>
      <ScrollView focusable={false} contentContainerStyle={styles.centre}>
        <View
          onLayout={({ nativeEvent }) => onHeight?.(topInset + nativeEvent.layout.height)}
          style={[styles.body, compact && styles.tight]}>
          <View role={urgent ? 'alert' : undefined} style={styles.words}>
            <AppText variant={compact ? 'subheading' : 'heading'} centered>
              {title}
            </AppText>
            <AppText variant={compact ? 'caption' : 'body'} tone="secondary" centered>
              {message}
            </AppText>
          </View>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = defineStyles(({ size, gutter }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.ground },
  centre: { flexGrow: 1, justifyContent: 'center' },
  body: {
    alignItems: 'center',
    gap: size(20, 44),
    paddingHorizontal: gutter,
    paddingBottom: size(48, 0),
  },
  tight: { gap: size(10, 24), paddingBottom: size(10, 0), paddingHorizontal: size(12, 30) },
  words: { maxWidth: size(520, 1100), gap: size(4, 14) },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: size(10, 24) },
}));
