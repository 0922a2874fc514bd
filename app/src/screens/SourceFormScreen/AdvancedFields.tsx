import { ENCODINGS } from '@iptv-player/sources';
import ClosedGlyph from 'lucide-static/icons/chevron-down.svg';
import OpenGlyph from 'lucide-static/icons/chevron-up.svg';
import type { FC } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { FormField } from '@components/Controls/FormField';
import { PickerRow } from '@components/Controls/PickerRow';
import { Row } from '@components/Controls/Row';
import { Icon } from '@components/Typography/Icon';
import { formatNumber } from '@services/i18n/format';
import type { SourceForm } from '@services/sourceCheck/sourceForm';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

/** Half hours, from twelve hours back to twelve ahead. */
const SHIFTS = Array.from({ length: 49 }, (_, step) => (step - 24) * 30);
const DIRTY = { shouldDirty: true };

interface Props {
  form: UseFormReturn<SourceForm>;
  open: boolean;
  onToggle(): void;
}

export const AdvancedFields: FC<Props> = ({ form: { control, setValue }, open, onToggle }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [liveFormat, shift, encoding] = useWatch({
    control,
    name: ['liveFormat', 'guideShiftMinutes', 'encoding'],
  });
  const nameShift = (minutes: number): string =>
    minutes === 0
      ? t('sources.form.noShift')
      : t('sources.form.shiftHours', {
          hours: `${minutes > 0 ? '+' : '−'}${formatNumber(Math.abs(minutes) / 60)}`,
        });

  return (
    <View style={styles.box}>
      <Row
        label={t('sources.form.advanced')}
        aria-expanded={open}
        trailing={<Icon glyph={open ? OpenGlyph : ClosedGlyph} tone="secondary" scale={0.85} />}
        onPress={onToggle}
      />
      {open && (
        <>
          <View style={styles.field}>
            <FormField
              control={control}
              name="userAgent"
              label={t('sources.form.userAgent')}
              hint={t(
                Platform.OS === 'web'
                  ? 'sources.form.userAgentOnWeb'
                  : 'sources.form.userAgentHint',
              )}
            />
          </View>
          <PickerRow
            label={t('sources.form.liveFormat')}
            value={liveFormat}
            options={[
              { label: t('sources.form.automatic'), value: 'auto' },
              { label: 'HLS (m3u8)', value: 'hls' },
              { label: 'MPEG-TS', value: 'ts' },
            ]}
            onChange={value => setValue('liveFormat', value, DIRTY)}
          />
          <PickerRow
            label={t('sources.form.guideShift')}
            value={shift}
            options={SHIFTS.map(value => ({ label: nameShift(value), value }))}
            onChange={value => setValue('guideShiftMinutes', value, DIRTY)}
          />
          <PickerRow
            label={t('sources.form.encoding')}
            value={encoding}
            options={[
              { label: t('sources.form.declared'), value: null },
              ...ENCODINGS.map(value => ({ label: value, value })),
            ]}
            onChange={value => setValue('encoding', value, DIRTY)}
          />
        </>
      )}
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  box: { borderWidth: 1, borderColor: palette.hairline },
  field: { paddingHorizontal: size(16, 25), paddingVertical: size(8, 16) },
}));
