import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Controls/Button';
import { CheckSteps } from '@components/Sources/CheckSteps';
import { ReportWords } from '@components/Sources/ReportWords';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import type { DraftCheck } from './useDraftCheck';

interface Props {
  check: DraftCheck | null;
  /** Only the name differs from a saved source, so there is nothing to check first. */
  savable: boolean;
  saving: boolean;
  onCheck(): void;
  onCancel(): void;
  onSave(): void;
  onAdvanced(): void;
}

export const CheckPanel: FC<Props> = ({ check, savable, saving, ...on }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const running = check !== null && check.report === null;
  const report = check?.report ?? check?.progress?.success;
  const succeeded = report?.verdict === 'ok';
  const failed = !!report && !succeeded;
  const canSave = succeeded || (savable && !check);
  const settingHelps = report?.verdict === 'blocked' || report?.warnings.includes('text_encoding');

  return (
    <View style={styles.panel}>
      {check ? (
        <View style={[styles.card, succeeded && styles.succeeded, failed && styles.failed]}>
          <CheckSteps progress={check.progress} />
          {report && <ReportWords report={report} />}
          {running && succeeded && (
            <AppText variant="caption" tone="secondary">
              {t('sources.form.stillLoading')}
            </AppText>
          )}
          {settingHelps && (
            <Button label={t('sources.form.openAdvanced')} onPress={on.onAdvanced} />
          )}
        </View>
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('sources.form.intro')}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label={t(running ? 'common.cancel' : 'sources.form.check')}
          variant={running || canSave ? 'outline' : 'primary'}
          disabled={saving}
          onPress={running ? on.onCancel : on.onCheck}
          style={styles.action}
        />
        {(canSave || failed) && (
          <Button
            label={t(failed ? 'sources.form.saveAnyway' : 'sources.form.save')}
            variant={failed ? 'outline' : 'primary'}
            preferred={succeeded}
            busy={saving}
            onPress={on.onSave}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  panel: { gap: size(16, 24) },
  card: {
    gap: size(14, 24),
    padding: size(16, 32),
    backgroundColor: palette.panel,
    borderTopWidth: size(2, 4),
    borderColor: palette.field,
  },
  succeeded: { borderColor: palette.good },
  failed: { borderColor: palette.danger },
  actions: { flexDirection: 'row', gap: size(12, 24) },
  action: { flex: 1, minWidth: 0 },
}));
