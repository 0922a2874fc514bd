import AlertGlyph from 'lucide-static/icons/triangle-alert.svg';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@components/Controls/Button';
import { AppText } from '@components/Typography/AppText';
import { Icon, type Glyph } from '@components/Typography/Icon';
import { isTv } from '@services/device';
import { defineStyles } from '@themes/metrics';
import { Spinner } from './Spinner';

// Android ignores `focusable` here: a scroller with no control takes the focus, and shows nothing.
const Centre: FC<PropsWithChildren> = ({ children }) => (
  <ScrollView contentContainerStyle={useStyles().centre} focusable={false} scrollEnabled={!isTv}>
    {children}
  </ScrollView>
);

export const LoadingView: FC<{ message?: string }> = ({ message }) => (
  <Centre>
    <Spinner large />
    {message && (
      <AppText tone="secondary" centered>
        {message}
      </AppText>
    )}
  </Centre>
);

interface MessageProps extends PropsWithChildren {
  glyph?: Glyph;
  title: string;
  message?: string;
}

/** An empty or failed screen. Its children are the actions that lead on. */
export const MessageView: FC<MessageProps> = ({ glyph, title, message, children }) => {
  const styles = useStyles();
  return (
    <Centre>
      {glyph && <Icon glyph={glyph} tone="secondary" scale={2} />}
      <AppText variant="heading" role="heading" centered style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone="secondary" centered style={[styles.text, styles.message]}>
          {message}
        </AppText>
      )}
      {children}
    </Centre>
  );
};

interface FailureProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export const FailureView: FC<FailureProps> = ({ title, message, onRetry }) => {
  const { t } = useTranslation();
  return (
    <MessageView
      glyph={AlertGlyph}
      title={title ?? t('common.readFailed')}
      message={message ?? t('common.readFailedNext')}>
      <Button label={t('common.retry')} variant="primary" preferred onPress={onRetry} />
    </MessageView>
  );
};

const useStyles = defineStyles(({ size, gutter }) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(12, 20),
    padding: gutter * 1.5,
  },
  text: { maxWidth: size(440, 1000) },
  message: { marginBottom: size(12, 24) },
}));
