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

/** Such as "2019 · Drama · 95 min · Rating 7.4". */
export const titleFacts = ({ year, genre, durationSec, rating }: Facts): string =>
  joinFacts(
    year,
    genre,
    durationSec && t('browse.detail.minutes', { minutes: wholeMinutes(durationSec) }),
    rating && t('browse.detail.rating', { rating: formatNumber(Math.round(rating * 10) / 10) }),
  );
