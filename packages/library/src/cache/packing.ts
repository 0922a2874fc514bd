import {
  ITEM_KINDS,
  type EpisodeRow,
  type ItemKind,
  type ItemRow,
  type StreamLocator,
} from '@iptv-player/sources';
import { UNCATEGORISED, type Item } from '../model/catalogue';

// Rows are stored as JSON tuples. SQLite takes out only what it sorts by, and the rest is parsed
// for the few rows that are on screen.

/** Most playlist streams are an address and nothing else. */
type PackedStream = string | StreamLocator;

function packStream(stream: StreamLocator): PackedStream {
  return stream.type === 'playlist' && !stream.headers && !stream.formatHint && !stream.drm
    ? stream.address
    : stream;
}

function unpackStream(packed: PackedStream): StreamLocator {
  return typeof packed === 'string'
    ? { type: 'playlist', address: packed, headers: null, formatHint: null, drm: false }
    : packed;
}

export const KIND_NUMBERS: Record<ItemKind, number> = { live: 0, movie: 1, series: 2, radio: 3 };

type ItemBody = [
  name: string,
  guideId: string | null,
  guideName: string | null,
  guideShiftMinutes: number,
  image: string | null,
  plot: string | null,
  year: number | null,
  rating: number | null,
  stream: PackedStream | null,
];

/** The columns of an items table, in order. */
export type PackedItem = [
  id: number,
  key: string,
  kind: number,
  categories: string[],
  body: ItemBody,
];

export function packItem(id: number, row: ItemRow, categories: string[]): PackedItem {
  return [
    id,
    row.key,
    KIND_NUMBERS[row.kind],
    categories,
    [
      row.name,
      row.guideId,
      row.guideName,
      row.guideShiftMinutes,
      row.image,
      row.plot,
      row.year,
      row.rating,
      row.stream && packStream(row.stream),
    ],
  ];
}

/** Selects an `ItemRecord` from an items table that is named `item`. */
export const ITEM_COLUMNS =
  'item.id, item.key, item.kind, item.categories, item.seniority, item.body';

export interface ItemRecord {
  id: number;
  key: string;
  kind: number;
  categories: string;
  seniority: number | null;
  body: string;
}

export interface StoredItem extends Omit<ItemRow, 'episode'> {
  id: number;
  seniority: number;
}

export function unpackItem(record: ItemRecord): StoredItem {
  const body: ItemBody = JSON.parse(record.body);
  return {
    id: record.id,
    key: record.key,
    kind: ITEM_KINDS[record.kind] as ItemKind,
    categoryIds: JSON.parse(record.categories),
    seniority: record.seniority ?? 0,
    name: body[0],
    guideId: body[1],
    guideName: body[2],
    guideShiftMinutes: body[3],
    image: body[4],
    plot: body[5],
    year: body[6],
    rating: body[7],
    stream: body[8] === null ? null : unpackStream(body[8]),
  };
}

const NO_CATEGORY = [UNCATEGORISED];

export const orUncategorised = (ids: string[]): string[] => (ids.length ? ids : NO_CATEGORY);

/** Leaves the stream out, so that the result is safe in screen state. */
export function toItem(sourceId: string, stored: StoredItem): Item {
  const { key, kind, name, image, plot, year, rating } = stored;
  const categoryIds = [...orUncategorised(stored.categoryIds)];
  return { sourceId, key, kind, name, image, categoryIds, plot, year, rating };
}

export type PackedEpisode = [
  key: string,
  season: number,
  number: number,
  title: string,
  image: string | null,
  plot: string | null,
  stream: PackedStream,
];

export function packEpisode(
  row: ItemRow,
  season: number,
  number: number,
  stream: StreamLocator,
): PackedEpisode {
  return [row.key, season, number, row.name, row.image, row.plot, packStream(stream)];
}

export function unpackEpisode(packed: PackedEpisode): EpisodeRow {
  const [key, season, number, title, image, plot, stream] = packed;
  return {
    key,
    season,
    number,
    title,
    image,
    plot,
    durationSec: null,
    stream: unpackStream(stream),
  };
}
