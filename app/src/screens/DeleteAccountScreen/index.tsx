import { zodResolver } from '@hookform/resolvers/zod';
import { deleteWordRule } from '@iptv-player/contract';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@components/Controls/Button';
import { FormField } from '@components/Controls/FormField';
import { Column, Screen } from '@components/Screen/Screen';
import { FailureText } from '@components/Status/FailureText';
import { AppText } from '@components/Typography/AppText';
import { useAppDispatch } from '@hooks/redux';
import { useBackendTask } from '@hooks/useBackendTask';
import type { ScreenProps } from '@navigations/types';
import { backend } from '@services/backend';
import { tell } from '@services/dialog';
import { sessionEnded } from '@services/store/account/Slices';

const schema = z.object({ word: deleteWordRule });

export const DeleteAccountScreen: FC<ScreenProps<'DeleteAccount'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useBackendTask();
  const { control, handleSubmit } = useForm({
    defaultValues: { word: '' },
    resolver: zodResolver(schema),
  });

  const submit = handleSubmit(() =>
    run(async () => {
      const { revokeAppleByHand } = await backend.deleteAccount();
      dispatch(sessionEnded('account_deleted'));
      if (revokeAppleByHand) tell(t('account.deletion.done'), t('account.deletion.apple'));
    }),
  );
  return (
    <Screen title={t('account.deletion.title')} onBack={navigation.goBack}>
      <Column>
        <AppText>{t('account.deletion.warning')}</AppText>
        <FormField
          control={control}
          name="word"
          label={t('account.deletion.field')}
          autoCapitalize="characters"
        />
        <FailureText>{failure}</FailureText>
        <Button label={t('account.deletion.action')} busy={busy} onPress={submit} />
      </Column>
    </Screen>
  );
};
