import { zodResolver } from '@hookform/resolvers/zod';
import { addressRule } from '@iptv-player/contract';
import { subtitleAddress } from '@iptv-player/playback';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@components/Controls/Button';
import { FormField } from '@components/Controls/FormField';
import type { DownloadedSubtitles } from '@services/subtitles/DownloadedSubtitles';
import { DownloadOutcome, Inset, Remark } from './parts';

const schema = z.object({
  link: addressRule.refine(text => subtitleAddress(text) !== null, 'player.link.invalid'),
});

interface Props {
  subtitles: DownloadedSubtitles;
  onDone(): void;
}

export const LinkPage: FC<Props> = ({ subtitles, onDone }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { link: '' },
  });
  const submit = handleSubmit(async ({ link }) => {
    const url = subtitleAddress(link);
    if (url && (await subtitles.fromLink(url))) onDone();
  });
  return (
    <>
      <Inset>
        <FormField
          control={control}
          name="link"
          label={t('player.link.address')}
          placeholder="https://example.com/film.srt"
          inputMode="url"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
      </Inset>
      <Remark>{t('player.link.notice')}</Remark>
      <Inset>
        <Button label={t('player.link.submit')} variant="primary" onPress={submit} />
      </Inset>
      <DownloadOutcome subtitles={subtitles} onCured={onDone} />
    </>
  );
};
