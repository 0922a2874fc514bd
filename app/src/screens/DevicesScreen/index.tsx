import type { Device } from '@iptv-player/contract';
import RemoveGlyph from 'lucide-static/icons/trash-2.svg';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Controls/Button';
import { IconButton } from '@components/Controls/IconButton';
import { Column, Screen } from '@components/Screen/Screen';
import { FailureText } from '@components/Status/FailureText';
import { Spinner } from '@components/Status/Spinner';
import { FailureView, LoadingView } from '@components/Status/StateViews';
import { AppText } from '@components/Typography/AppText';
import { useBackendTask } from '@hooks/useBackendTask';
import { useStableCallback } from '@hooks/useStableCallback';
import type { ScreenProps } from '@navigations/types';
import { backend } from '@services/backend';
import { joinFacts } from '@services/catalogue/wording';
import { isTv } from '@services/device';
import { confirm } from '@services/dialog';
import { formatAgo } from '@services/i18n/format';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

const DeviceRow: FC<{ device: Device; onRemove(): void }> = ({ device, onRemove }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, kind, current, lastSeenAt } = device;
  const seen = t('account.devices.lastSeen', { when: formatAgo(lastSeenAt, Date.now()) });
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <AppText strong>{name}</AppText>
        <AppText variant="caption" tone="secondary">
          {joinFacts(
            t(`account.devices.kind.${kind}`),
            current ? t('account.devices.current') : seen,
          )}
        </AppText>
      </View>
      {!current && (
        <IconButton
          glyph={RemoveGlyph}
          label={t('account.devices.removeNamed', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

export const DevicesScreen: FC<ScreenProps<'Devices'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const [devices, setDevices] = useState<Device[]>();
  const { busy, failure, run } = useBackendTask();
  const read = async (): Promise<void> => setDevices((await backend.listDevices()).devices);
  const load = useStableCallback(() => {
    void run(read);
  });
  useEffect(load, [load]);

  const remove = async ({ id, name }: Device): Promise<void> => {
    const sure = await confirm({
      title: t('account.devices.removeTitle', { name }),
      message: t('account.devices.removeMessage'),
      action: t('account.devices.remove'),
    });
    if (sure) await run(() => backend.removeDevice({ id }).then(read));
  };

  return (
    <Screen title={t('account.devices.title')} onBack={navigation.goBack}>
      {!devices && (failure ? <FailureView message={failure} onRetry={load} /> : <LoadingView />)}
      {devices && (
        <Column>
          <AppText tone="secondary">
            {t('account.devices.count', { count: devices.length })}
          </AppText>
          <View role="list">
            {devices.map(device => (
              <DeviceRow key={device.id} device={device} onRemove={() => remove(device)} />
            ))}
          </View>
          {busy && <Spinner />}
          <FailureText>{failure}</FailureText>
          {isTv && <Button label={t('common.close')} preferred onPress={navigation.goBack} />}
        </Column>
      )}
    </Screen>
  );
};

const useStyles = defineStyles(({ size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: size(12, 20),
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flex: 1 },
}));
