import { useSyncExternalStore, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/Typography/AppText';
import { isOnline, watchConnectivity } from '@services/network/connectivity';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

export const OfflineBanner: FC = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useSyncExternalStore(watchConnectivity, isOnline)) return null;
  return (
    <AppText variant="caption" role="status" centered style={styles.banner}>
      {t('common.offline')}
    </AppText>
  );
};

const useStyles = defineStyles(({ size }) => ({
  banner: { padding: size(6, 12), backgroundColor: palette.field },
}));
