import type { Preferences } from '@iptv-player/library';
import { languageChoices, languageName, SUBTITLES_OFF } from '@iptv-player/playback';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PickerRow } from '@components/Controls/PickerRow';
import { useAppDispatch, useAppSelector } from '@hooks/redux';
import type { DialogOption } from '@services/dialog';
import { currentLanguage } from '@services/i18n';
import { preferencesChanged } from '@services/store/preferences/Slices';

const FIRST = ['tr', 'en'];

/** The app's own languages, the usual others, and the chosen one if a stream offered a rarer. */
const trackLanguages = (chosen: string | null): DialogOption<string>[] => {
  const usual = languageChoices(currentLanguage())
    .sort((a, b) => FIRST.indexOf(b.code) - FIRST.indexOf(a.code))
    .map(({ code, name }) => ({
      label: name,
      value: code,
    }));
  if (!chosen || chosen === SUBTITLES_OFF || usual.some(({ value }) => value === chosen))
    return usual;
  return [{ label: languageName(chosen, currentLanguage()), value: chosen }, ...usual];
};

export const LanguagesSection: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { uiLanguage, audioLanguage, subtitleLanguage } = useAppSelector(
    state => state.preferences,
  );
  const change = (changes: Partial<Preferences>): void => {
    dispatch(preferencesChanged(changes));
  };
  const sourceDefault = { label: t('settings.sourceDefault'), value: null };
  return (
    <ScrollView focusable={false}>
      <PickerRow
        label={t('settings.language')}
        value={uiLanguage}
        // Each language goes by its own name, so that it can be found from the other.
        options={[
          { label: t('settings.system'), value: 'system' },
          { label: 'English', value: 'en' },
          { label: 'Türkçe', value: 'tr' },
        ]}
        onChange={value => change({ uiLanguage: value })}
      />
      <PickerRow
        label={t('settings.audioLanguage')}
        value={audioLanguage}
        options={[sourceDefault, ...trackLanguages(audioLanguage)]}
        onChange={value => change({ audioLanguage: value })}
      />
      <PickerRow
        label={t('settings.subtitleLanguage')}
        value={subtitleLanguage}
        options={[
          sourceDefault,
          { label: t('settings.off'), value: SUBTITLES_OFF },
          ...trackLanguages(subtitleLanguage),
        ]}
        onChange={value => change({ subtitleLanguage: value })}
      />
    </ScrollView>
  );
};
