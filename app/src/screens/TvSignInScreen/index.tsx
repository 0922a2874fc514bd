import { pairingLink } from '@iptv-player/contract';
import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { Button } from '@components/Controls/Button';
import { Spinner } from '@components/Status/Spinner';
import { FailureView } from '@components/Status/StateViews';
import { AppText } from '@components/Typography/AppText';
import { useAppDispatch, useAppSelector } from '@hooks/redux';
import type { ScreenProps } from '@navigations/types';
import { LINK_BASE } from '@services/account/links';
import { pairingStarted, pairingStopped } from '@services/store/account/Slices';
import { defineStyles, useMetrics } from '@themes/metrics';

export const TvSignInScreen: FC<ScreenProps<'TvSignIn'>> = ({ navigation }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { size } = useMetrics();
  const { code, failure } = useAppSelector(state => state.account.pairing);
  useEffect(() => {
    dispatch(pairingStarted());
    return () => {
      dispatch(pairingStopped());
    };
  }, [dispatch]);

  if (failure) {
    return (
      <FailureView
        title={t('account.tv.title')}
        message={failure}
        onRetry={() => dispatch(pairingStarted())}
      />
    );
  }
  return (
    <View style={styles.page}>
      <View style={styles.steps}>
        <AppText variant="title" role="heading">
          {t('account.tv.title')}
        </AppText>
        {(['step1', 'step2', 'step3'] as const).map(step => (
          <AppText key={step}>{t(`account.tv.${step}`)}</AppText>
        ))}
        <AppText variant="code" testID="pairing-code">
          {code ? `${code.slice(0, 4)} ${code.slice(4)}` : ' '}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('account.tv.renews')}
        </AppText>
        <Button label={t('common.cancel')} onPress={navigation.goBack} style={styles.cancel} />
      </View>
      <View accessible role="img" aria-label={t('account.tv.qr')} style={styles.qr}>
        {code ? (
          <QrCode
            value={pairingLink(code, LINK_BASE)}
            size={size(0, 460)}
            quietZone={size(0, 48)}
          />
        ) : (
          <Spinner large />
        )}
      </View>
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(0, 160),
  },
  steps: { width: size(0, 860), gap: size(0, 20) },
  cancel: { alignSelf: 'flex-start', marginTop: size(0, 30) },
  qr: { width: size(0, 460), height: size(0, 460), alignItems: 'center', justifyContent: 'center' },
}));
