import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Controls/Button';
import { AdviceWords } from '@components/Sources/ReportWords';
import { Spinner } from '@components/Status/Spinner';
import type { DetailsState } from '@hooks/useDetails';
import { translateCheck } from '@services/i18n/checkWording';
import { defineStyles } from '@themes/metrics';

/** Progress or failure of the call for details, while there are no saved ones to show. */
export const DetailsStatus: FC<DetailsState> = ({ details, verdict, retry }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  if (details || verdict === 'ok') return null;
  if (!verdict)
    return (
      <View style={styles.status}>
        <Spinner />
      </View>
    );
  const known = verdict !== 'empty' && verdict !== 'not_a_panel';
  const cause = known ? `${translateCheck(`check:verdict.${verdict}.message`, {})}. ` : '';
  return (
    <View role="alert" style={styles.status}>
      <AdviceWords
        tone="caution"
        message={t(verdict === 'empty' ? 'browse.detail.noEpisodes' : 'browse.detail.failed')}
        nextStep={cause + t('browse.detail.failedNext')}
      />
      <Button label={t('common.retry')} onPress={retry} />
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  status: { alignItems: 'flex-start', gap: size(12, 16) },
}));
