import { useEffect, type FC } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/Typography/AppText';
import { NOTICE_MS } from '@configs/timings';
import { useObservable } from '@hooks/useObservable';
import { openNotice } from '@services/dialog';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

export const NoticeHost: FC = () => {
  const styles = useStyles();
  const notice = useObservable(openNotice);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => openNotice.set(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    notice && (
      <View style={[styles.place, { marginBottom: bottom }]}>
        <AppText role="status" style={styles.notice}>
          {notice.text}
        </AppText>
      </View>
    )
  );
};

const useStyles = defineStyles(({ size, gutter }) => ({
  place: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    bottom: size(76, 60),
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: {
    paddingHorizontal: size(16, 32),
    paddingVertical: size(12, 18),
    backgroundColor: palette.field,
  },
}));
