import type { Episode } from '@iptv-player/library';
import { t } from 'i18next';
import { joinFacts } from '@services/catalogue/wording';
import { formatNumber } from '@services/i18n/format';

export const episodeLine = ({ season, number, title }: Episode): string =>
  joinFacts(t('browse.detail.episode', { season, number }), title);

/** Such as "+1.5 s". */
export const delayText = (delayMs: number): string => {
  const sign = delayMs > 0 ? '+' : delayMs < 0 ? '−' : '';
  return t('player.delay.value', { seconds: sign + formatNumber(Math.abs(delayMs) / 1000) });
};
