import CaptionsGlyph from 'lucide-static/icons/captions.svg';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Focusable } from '@components/Focus/Focusable';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { Picture } from '@components/Picture/Picture';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import { Heading, NowAndNext } from '../Heading';
import type { ControlsProps } from '../types';
import {
  FavouriteButton,
  ListButton,
  NextEpisodeButton,
  PlayPauseButton,
  StepButton,
  ToolButton,
} from './buttons';
import { RemoteSeekBar } from './RemoteSeekBar';
import { usePlayerKeys } from './usePlayerKeys';
import { useSeeking } from './useSeeking';
import { useTogglePlay } from './useTogglePlay';
import { Veil } from './Veil';

export const RemoteControls: FC<ControlsProps> = props => {
  const { watching, mode, setMode, interrupted, covered, openPanel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { toggle } = useTogglePlay();
  const seeking = useSeeking(watching.id);
  const [barFocused, setBarFocused] = useState(false);
  const { item, shelf } = watching;
  const radio = shelf?.kind === 'radio';
  const hasButtons = mode === 'controls' && !interrupted;
  const armed = !interrupted && (!hasButtons || barFocused);
  // A hidden control is not always told that it lost the focus.
  useEffect(() => setBarFocused(false), [hasButtons, covered]);
  usePlayerKeys({ ...props, seeking, seeks: armed && !shelf });

  return (
    <>
      {/* The remote is silent unless something has the focus. */}
      {!hasButtons && !interrupted && (
        <Focusable
          label={t('player.showControls')}
          highlight="none"
          preferred
          onPress={() => setMode('controls')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Veil shown={mode !== 'hidden' && !covered} style={styles.veil}>
        <FocusGroup active={hasButtons} style={styles.band}>
          <View style={styles.row}>
            {shelf && item && !radio && <Picture item={item} fit="contain" style={styles.logo} />}
            <Heading watching={watching} />
          </View>
          {shelf?.kind === 'live' && !interrupted && <NowAndNext watching={watching} />}
          {!shelf && !interrupted && (
            <RemoteSeekBar
              seeking={seeking}
              armed={armed}
              onPress={toggle}
              onFocus={() => setBarFocused(true)}
              onBlur={() => setBarFocused(false)}
            />
          )}
          {hasButtons ? (
            <FocusGroup style={[styles.row, styles.buttons]}>
              <StepButton watching={watching} seeking={seeking} direction={-1} />
              <PlayPauseButton preferred scale={1.15} />
              <StepButton watching={watching} seeking={seeking} direction={1} />
              {shelf && item && <FavouriteButton channel={item} />}
              <View style={styles.gap} />
              <NextEpisodeButton watching={watching} />
              <ListButton watching={watching} onPress={() => openPanel('list')} />
              {!radio && (
                <ToolButton
                  label={t('player.tracks.title')}
                  glyph={CaptionsGlyph}
                  onPress={() => openPanel('tracks')}
                />
              )}
            </FocusGroup>
          ) : (
            !interrupted && (
              <View style={[styles.row, styles.buttons]}>
                <AppText variant="caption">
                  {t(shelf ? 'player.liveHint' : 'player.filmHint')}
                </AppText>
              </View>
            )
          )}
        </FocusGroup>
      </Veil>
    </>
  );
};

const useStyles = defineStyles(({ size, gutter }) => ({
  veil: { justifyContent: 'flex-end' },
  band: {
    gap: size(8, 14),
    paddingHorizontal: gutter * 1.5,
    paddingTop: size(16, 32),
    paddingBottom: size(16, 48),
    backgroundColor: palette.veil,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: size(12, 24) },
  logo: { width: size(48, 76), height: size(48, 76) },
  buttons: { minHeight: size(48, 70), gap: size(8, 14) },
  gap: { flex: 1 },
}));
