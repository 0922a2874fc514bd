import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

export const LivePill: FC = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <AppText variant="tiny" strong style={styles.text}>
        {t('common.onAir')}
      </AppText>
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  pill: {
    paddingHorizontal: size(8, 14),
    paddingVertical: size(2, 4),
    borderRadius: size(10, 18),
    backgroundColor: palette.live,
  },
  text: { color: palette.text, letterSpacing: 0.6 },
}));
