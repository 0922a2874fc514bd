import type { Episode } from '@iptv-player/library';
import PlayGlyph from 'lucide-static/icons/play.svg';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Controls/Button';
import { UP_NEXT_SEC } from '@configs/player';
import { useStableCallback } from '@hooks/useStableCallback';
import { episodeLine } from '../wording';
import { Notice } from './Notice';

interface Props {
  episode: Episode;
  compact: boolean;
  topInset: number;
  onHeight(height: number): void;
  onPlay(): void;
  onCancel(): void;
}

export const UpNext: FC<Props> = ({ episode, onPlay, onCancel, ...layout }) => {
  const { t } = useTranslation();
  const play = useStableCallback(onPlay);
  const [seconds, setSeconds] = useState(UP_NEXT_SEC);
  useEffect(() => {
    const timer = setTimeout(() => (seconds > 1 ? setSeconds(seconds - 1) : play()), 1000);
    return () => clearTimeout(timer);
  }, [seconds, play]);
  return (
    <Notice
      title={episodeLine(episode)}
      message={t('player.upNext.countdown', { seconds })}
      {...layout}>
      <Button
        label={t('player.upNext.play')}
        variant="primary"
        glyph={PlayGlyph}
        glyphFilled
        preferred
        onPress={onPlay}
      />
      <Button label={t('common.cancel')} onPress={onCancel} />
    </Notice>
  );
};
