import { panelLists, phpJson, type ListAction } from '../formats/panelRows';
import { entryText, playlistEntries, type AddressOf, type StreamKind } from '../formats/playlist';
import { guideText } from '../formats/xmltv';
import { CHANNELS } from './channels';
import type { Catalogue, Channel, Playable, Title, Film, Show } from './model';
import { PROBLEM_CHANNELS, PROBLEM_FILMS } from './problems';
import { scheduleOf } from './schedule';
import { FILMS, SHOWS } from './titles';

/** What a provider offers. `base` is its address. */
export interface Listing {
  list(action: ListAction, base: string): string | Buffer;
  /** The entries, without the #EXTM3U line. */
  playlist(base: string, addressOf: AddressOf): string | Buffer;
  guide(base: string): string | Buffer;
  channel(id: number): Pick<Channel, 'name' | 'radio'> | undefined;
  film(id: number): Film | undefined;
  show(id: number): Show | undefined;
  /** The film or show that a poster or backdrop belongs to. */
  title(id: number): Title | undefined;
  stream(kind: StreamKind, id: number): (Playable & { radio?: boolean }) | undefined;
}

export const SHOWCASE: Catalogue = { channels: CHANNELS, films: FILMS, shows: SHOWS };

export const WITH_PROBLEMS: Catalogue = {
  channels: [...CHANNELS, ...PROBLEM_CHANNELS],
  films: [...FILMS, ...PROBLEM_FILMS],
  shows: SHOWS,
};

const byId = <T extends { id: number }>(list: T[], id: number): T | undefined =>
  list.find(item => item.id === id);

export function listingOf(catalogue: Catalogue, guideAnchor: number): Listing {
  const { channels, films, shows } = catalogue;
  const streams = { live: channels, movie: films, series: shows.flatMap(show => show.episodes) };
  return {
    list: (action, base) => phpJson(panelLists(catalogue, base, 'newer')[action]),
    playlist: (base, addressOf) =>
      Array.from(playlistEntries(catalogue, base, addressOf), entryText).join(''),
    guide: base => {
      const programmes = channels.flatMap(channel => scheduleOf(channel, guideAnchor));
      return [...guideText(channels, programmes, base)].join('');
    },
    channel: id => byId(channels, id),
    film: id => byId(films, id),
    show: id => byId(shows, id),
    title: id => byId<Title>([...films, ...shows], id) ?? shows.find(s => byId(s.episodes, id)),
    stream: (kind, id) => byId<Playable>(streams[kind], id),
  };
}
