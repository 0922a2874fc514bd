import { MAX_SUBTITLE_MB } from '@iptv-player/playback';
import { ENCODINGS } from '@iptv-player/sources';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@components/Controls/Row';
import { Spinner } from '@components/Status/Spinner';
import { AppText } from '@components/Typography/AppText';
import { useObservable } from '@hooks/useObservable';
import { ask } from '@services/dialog';
import type { DownloadedSubtitles } from '@services/subtitles/DownloadedSubtitles';
import type { SubtitleTrouble } from '@services/subtitles/trouble';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

const TURKISH_ENCODING = 'windows-1254';

/** Gives anything but a row the rows' side padding. */
export const Inset: FC<PropsWithChildren> = ({ children }) => (
  <View style={useStyles().inset}>{children}</View>
);

export const Remark: FC<{ children: string }> = ({ children }) => (
  <Inset>
    <AppText variant="caption" tone="secondary">
      {children}
    </AppText>
  </Inset>
);

export const Section: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="caption" tone="secondary" strong style={styles.sectionTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

export const TroubleText: FC<{ trouble: SubtitleTrouble }> = ({ trouble }) => {
  const { t } = useTranslation();
  return (
    <Inset>
      <AppText role="alert" variant="caption" tone="danger">
        {t(`player.trouble.${trouble}`, { limit: MAX_SUBTITLE_MB })}
      </AppText>
    </Inset>
  );
};

interface OutcomeProps {
  subtitles: DownloadedSubtitles;
  /** Given, the encoding is offered only as the cure for a failure, and this hears of success. */
  onCured?(): void;
}

/** How the last download is going, or what went wrong with it. */
export const DownloadOutcome: FC<OutcomeProps> = ({ subtitles, onCured }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { busy, trouble, rereadable, encoding, shown } = useObservable(subtitles.state);
  const title = t('player.tracks.encoding');
  const pickEncoding = async (): Promise<void> => {
    const options = [...ENCODINGS, 'utf-16le'].map(value => ({
      value,
      label: value === TURKISH_ENCODING ? t('player.tracks.turkishEncoding') : value,
    }));
    const picked = await ask({ title, options, current: encoding });
    if (picked && (await subtitles.reread(picked))) onCured?.();
  };
  return (
    <>
      {busy && (
        <View style={[styles.inset, styles.busy]}>
          <Spinner />
          <AppText role="status" variant="caption">
            {t('player.downloading')}
          </AppText>
        </View>
      )}
      {trouble && <TroubleText trouble={trouble} />}
      {rereadable && (trouble || (shown && !onCured)) && (
        <Row
          label={title}
          value={encoding ?? undefined}
          hint={trouble || encoding ? undefined : t('player.tracks.encodingHint')}
          chevron
          preferred={!!trouble}
          onPress={pickEncoding}
        />
      )}
    </>
  );
};

const useStyles = defineStyles(({ size }) => ({
  inset: { paddingHorizontal: size(16, 25), paddingVertical: size(6, 10) },
  busy: { flexDirection: 'row', alignItems: 'center', gap: size(10, 16) },
  section: { paddingBottom: size(6, 12), borderTopWidth: 1, borderColor: palette.hairline },
  sectionTitle: {
    paddingHorizontal: size(16, 25),
    paddingTop: size(12, 20),
    paddingBottom: size(0, 8),
  },
}));
