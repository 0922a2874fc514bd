import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useToneColor } from '@components/Typography/tone';

export const Spinner: FC<{ large?: boolean }> = ({ large = false }) => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={large ? 'large' : 'small'}
      color={useToneColor('text')}
    />
  );
};
