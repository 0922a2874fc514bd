import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LENGTH, subtitleQuerySchema, type OnlineSubtitle } from '@iptv-player/contract';
import { languageChoices, languageCode, languageName, SUBTITLES_OFF } from '@iptv-player/playback';
import DownloadGlyph from 'lucide-static/icons/download.svg';
import { useEffect, useState, type FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/Controls/Button';
import { FormField } from '@components/Controls/FormField';
import { PickerRow } from '@components/Controls/PickerRow';
import { Row } from '@components/Controls/Row';
import { useAppSelector } from '@hooks/redux';
import { joinFacts } from '@services/catalogue/wording';
import { isTv } from '@services/device';
import { currentLanguage } from '@services/i18n';
import type { DownloadedSubtitles } from '@services/subtitles/DownloadedSubtitles';
import { troubleOf, type SubtitleTrouble } from '@services/subtitles/trouble';
import type { Watching } from '../types';
import { DownloadOutcome, Inset, Remark, TroubleText } from './parts';

/** An episode gets the mark that subtitle files are named with, as in "Night Shift S01E02". */
const titleToSearch = ({ item, episode }: Watching): string => {
  const two = (number: number): string => String(number).padStart(2, '0');
  const mark = episode ? ` S${two(episode.season)}E${two(episode.number)}` : '';
  return (item?.name ?? '').slice(0, MAX_LENGTH.subtitleQuery - mark.length) + mark;
};

interface Props {
  watching: Watching;
  subtitles: DownloadedSubtitles;
  onDone(): void;
}

export const SearchPage: FC<Props> = ({ watching, subtitles, onDone }) => {
  const { t } = useTranslation();
  const preferred = useAppSelector(state => state.preferences.subtitleLanguage);
  const [language, setLanguage] = useState(
    preferred === SUBTITLES_OFF ? null : languageCode(preferred),
  );
  const [answer, setAnswer] = useState<OnlineSubtitle[] | SubtitleTrouble | null>(null);
  const [leaving] = useState(() => new AbortController());
  useEffect(() => () => leaving.abort(), [leaving]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(subtitleQuerySchema),
    defaultValues: { q: titleToSearch(watching) },
  });

  const submit = handleSubmit(async ({ q }) => {
    if (!isTv) Keyboard.dismiss();
    setAnswer(null);
    setAnswer(await subtitles.search.find(q, language, leaving.signal).catch(troubleOf));
  });
  const results = Array.isArray(answer) ? answer : null;

  return (
    <>
      <Inset>
        <FormField
          control={control}
          name="q"
          label={t('player.search.query')}
          enterKeyHint="search"
          onSubmitEditing={() => submit()}
        />
      </Inset>
      <PickerRow<string | null>
        label={t('player.search.language')}
        value={language}
        options={[
          { label: t('player.search.anyLanguage'), value: null },
          ...languageChoices(currentLanguage()).map(({ code, name }) => ({
            label: name,
            value: code,
          })),
        ]}
        onChange={setLanguage}
      />
      {!answer && <Remark>{t('player.search.notice')}</Remark>}
      <Inset>
        <Button
          label={t('player.search.submit')}
          variant={results?.length ? 'outline' : 'primary'}
          preferred
          busy={formState.isSubmitting}
          onPress={submit}
        />
      </Inset>
      {typeof answer === 'string' && <TroubleText trouble={answer} />}
      {results?.length === 0 && <Remark>{t('player.search.empty')}</Remark>}
      <DownloadOutcome subtitles={subtitles} onCured={onDone} />
      {results?.map((result, index) => {
        const label = joinFacts(languageName(result.language, currentLanguage()), result.title);
        return (
          <Row
            key={result.id}
            label={label}
            glyph={DownloadGlyph}
            preferred={index === 0}
            onPress={async () => (await subtitles.fromSearch(result.id, label)) && onDone()}
          />
        );
      })}
    </>
  );
};
