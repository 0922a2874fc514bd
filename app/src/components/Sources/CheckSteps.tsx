import {
  CHECK_STEPS,
  type CheckProgress,
  type CheckStep,
  type KindCounts,
  type StepState,
} from '@iptv-player/sources';
import PassedGlyph from 'lucide-static/icons/check.svg';
import WaitingGlyph from 'lucide-static/icons/dot.svg';
import FailedGlyph from 'lucide-static/icons/x.svg';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@components/Status/Spinner';
import { AppText } from '@components/Typography/AppText';
import { Icon } from '@components/Typography/Icon';
import { translateCheck } from '@services/i18n/checkWording';
import { formatNumber } from '@services/i18n/format';
import { defineStyles } from '@themes/metrics';

const countOf = (step: CheckStep, counts: KindCounts): number => {
  if (step === 'channels') return counts.live + counts.radio;
  if (step === 'movies') return counts.movie;
  return step === 'series' ? counts.series : 0;
};

const Mark: FC<{ state: StepState }> = ({ state }) => {
  if (state === 'running') return <Spinner />;
  if (state === 'passed') return <Icon glyph={PassedGlyph} tone="good" scale={0.85} />;
  if (state === 'failed') return <Icon glyph={FailedGlyph} tone="danger" scale={0.85} />;
  return <Icon glyph={WaitingGlyph} tone="secondary" scale={0.85} />;
};

export const CheckSteps: FC<{ progress: CheckProgress | null }> = ({ progress }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.steps}>
      {CHECK_STEPS.map(step => {
        const state = progress?.steps[step] ?? (step === 'address' ? 'running' : 'waiting');
        if (state === 'skipped') return null;
        const name = translateCheck(`check:step.${step}`, {});
        const count = progress ? countOf(step, progress.counts) : 0;
        return (
          <View
            key={step}
            accessible
            role="listitem"
            aria-label={`${name}: ${t(`sources.step.${state}`)}`}
            style={styles.step}>
            <View style={styles.mark}>
              <Mark state={state} />
            </View>
            <AppText tone={state === 'waiting' ? 'secondary' : 'text'}>{name}</AppText>
            {count > 0 && <AppText tone="secondary">{formatNumber(count)}</AppText>}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  steps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: size(6, 14) },
  step: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: size(6, 14) },
  mark: { width: size(22, 36), alignItems: 'center' },
}));
