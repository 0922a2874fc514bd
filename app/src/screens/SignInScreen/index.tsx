import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRule, emailRule } from '@iptv-player/contract';
import { useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@components/Controls/Button';
import { FormField } from '@components/Controls/FormField';
import { Column, Screen } from '@components/Screen/Screen';
import { FailureText } from '@components/Status/FailureText';
import { AppText } from '@components/Typography/AppText';
import { useBackendTask } from '@hooks/useBackendTask';
import { useSignIn } from '@hooks/useSignIn';
import type { ScreenProps } from '@navigations/types';
import { proveByEmail } from '@services/account/proofs';
import { backend, BackendError } from '@services/backend';
import { isTv } from '@services/device';
import { notify } from '@services/dialog';
import { currentLanguage } from '@services/i18n';

const addressSchema = z.object({ email: emailRule });
const codeSchema = z.object({ code: emailCodeRule });

const sendCode = (email: string): Promise<unknown> =>
  backend.startEmail({ email, language: currentLanguage() });

const AddressStep: FC<{ initial: string; onSent(email: string): void }> = ({ initial, onSent }) => {
  const { t } = useTranslation();
  const { busy, failure, run } = useBackendTask();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initial },
    resolver: zodResolver(addressSchema),
  });
  const submit = handleSubmit(({ email }) => run(() => sendCode(email).then(() => onSent(email))));
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('account.email.field')}
        hint={t('account.email.intro')}
        inputMode="email"
        autoComplete="email"
        autoFocus={!isTv}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureText>{failure}</FailureText>
      <Button label={t('account.email.send')} variant="primary" busy={busy} onPress={submit} />
    </>
  );
};

const CodeStep: FC<{ email: string; onChangeAddress(): void }> = ({ email, onChangeAddress }) => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { busy, failure, run } = useBackendTask();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeSchema),
  });
  const submit = handleSubmit(({ code }) =>
    run(async () => {
      // The only way to back out of this proof is to keep all five devices.
      if (!(await signIn('email', proveByEmail(email, code))))
        throw new BackendError('device_limit');
    }),
  );
  const resend = (): Promise<void> =>
    run(async () => {
      await sendCode(email);
      reset();
      notify(t('account.email.resent'));
    });
  return (
    <>
      <AppText tone="secondary">{t('account.email.sent', { email })}</AppText>
      <FormField
        control={control}
        name="code"
        label={t('account.email.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!isTv}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureText>{failure}</FailureText>
      <Button label={t('account.email.verify')} variant="primary" busy={busy} onPress={submit} />
      <Button label={t('account.email.resend')} variant="plain" onPress={resend} />
      <Button label={t('account.email.change')} variant="plain" onPress={onChangeAddress} />
    </>
  );
};

export const SignInScreen: FC<ScreenProps<'SignIn'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return (
    <Screen title={t('account.email.title')} onBack={navigation.goBack}>
      <Column>
        {sent ? (
          <CodeStep email={email} onChangeAddress={() => setStep({ email, sent: false })} />
        ) : (
          <AddressStep
            initial={email}
            onSent={address => setStep({ email: address, sent: true })}
          />
        )}
      </Column>
    </Screen>
  );
};
