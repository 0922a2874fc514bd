import { splitPanelLink } from '@iptv-player/sources';
import type { FC } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@components/Controls/FormField';
import { Tab } from '@components/Controls/Tab';
import type { SourceForm } from '@services/sourceCheck/sourceForm';
import { defineStyles } from '@themes/metrics';

const TYPES = ['xtream', 'm3u'] as const;

interface Props {
  form: UseFormReturn<SourceForm>;
  onSubmit(): void;
}

export const ConnectionFields: FC<Props> = ({ form, onSubmit }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { control, setValue, setFocus, getValues, formState } = form;
  const type = useWatch({ control, name: 'type' });
  const change = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const splitLink = (text: string): boolean => {
    const panel = splitPanelLink(text);
    if (!panel) return false;
    for (const name of ['serverUrl', 'username', 'password'] as const) {
      setValue(name, panel[name], change);
    }
    return true;
  };
  // A link that is being typed would split at its password's first letter, so that waits for blur.
  const changeServer = (text: string): void => {
    const pasted = Math.abs(text.length - getValues('serverUrl').length) > 1;
    if (!(pasted && splitLink(text))) setValue('serverUrl', text, change);
  };
  const leadsTo = (name: keyof SourceForm) =>
    ({ enterKeyHint: 'next', onSubmitEditing: () => setFocus(name) }) as const;
  const submits = { enterKeyHint: 'go', onSubmitEditing: onSubmit } as const;

  return (
    <>
      <View role="group" aria-label={t('sources.form.type')} style={styles.types}>
        {TYPES.map(each => (
          <Tab
            key={each}
            label={t(`sources.${each}`)}
            selected={each === type}
            onPress={() => setValue('type', each, change)}
          />
        ))}
      </View>
      {type === 'xtream' ? (
        <View key="xtream" style={styles.fields}>
          <FormField
            control={control}
            name="serverUrl"
            label={t('sources.form.serverUrl')}
            hint={t('sources.form.serverHint')}
            placeholder="http://example.com:8080"
            inputMode="url"
            onChangeText={changeServer}
            onBlur={() => splitLink(getValues('serverUrl'))}
            {...leadsTo('username')}
          />
          <FormField
            control={control}
            name="username"
            label={t('sources.form.username')}
            {...leadsTo('password')}
          />
          <FormField
            control={control}
            name="password"
            label={t('sources.form.password')}
            secret
            {...submits}
          />
        </View>
      ) : (
        <View key="m3u" style={styles.fields}>
          <FormField
            control={control}
            name="playlistUrl"
            label={t('sources.form.playlistUrl')}
            placeholder="http://example.com/list.m3u"
            inputMode="url"
            {...leadsTo('guideUrl')}
          />
          <FormField
            control={control}
            name="guideUrl"
            label={t('sources.form.guideUrl')}
            inputMode="url"
            {...submits}
          />
        </View>
      )}
      <FormField
        control={control}
        name="name"
        label={t('sources.form.name')}
        autoCapitalize="sentences"
      />
    </>
  );
};

const useStyles = defineStyles(({ size }) => ({
  types: { flexDirection: 'row', marginLeft: size(-10, 0), gap: size(8, 8) },
  fields: { gap: size(16, 24) },
}));
