import { UNCATEGORISED, type Category, type Programme } from '@iptv-player/library';
import { t } from 'i18next';
import { formatNumber, formatTime } from '@services/i18n/format';

export const categoryName = ({ id, name }: Pick<Category, 'id' | 'name'>): string =>
  id === UNCATEGORISED ? t('browse.uncategorised') : name;

export const airTime = ({ start, stop }: Programme): string =>
  `${formatTime(start)}–${formatTime(stop)}`;

export const wholeMinutes = (seconds: number): number => Math.max(1, Math.round(seconds / 60));

export const joinFacts = (...facts: (string | number | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

interface Facts {
  year: number | null;
  rating: number | null;
  genre?: string | null;
  durationSec?: number | null;
}

/** Such as "2019 · Drama · 95 min · Rating 7.4". What a panel's details say wins over its list. */
export const titleFacts = (listed: Facts, details?: Facts | null): string => {
  const rating = details?.rating ?? listed.rating;
  const durationSec = details?.durationSec;
  return joinFacts(
    details?.year ?? listed.year,
    details?.genre,
    durationSec && t('browse.detail.minutes', { minutes: wholeMinutes(durationSec) }),
    rating && t('browse.detail.rating', { rating: formatNumber(Math.round(rating * 10) / 10) }),
  );
};
