import { join } from 'node:path';
import { SHOWCASE, WITH_PROBLEMS } from './listing';
import type { Channel, Film, Show } from './model';

function named<T extends { name: string }>(list: T[], name: string): T {
  const found = list.find(entry => entry.name === name);
  if (!found) {
    throw new Error(`The stand-in provider has no "${name}".`);
  }
  return found;
}

export const channelNamed = (name: string): Channel => named(WITH_PROBLEMS.channels, name);
export const filmNamed = (name: string): Film => named(WITH_PROBLEMS.films, name);
export const showNamed = (name: string): Show => named(WITH_PROBLEMS.shows, name);

/** One entry of each sort. In the playlist, `channel` is HLS and `tsChannel` is raw MPEG-TS. */
export const SAMPLES = {
  channel: channelNamed('Meridian News'),
  turkishChannel: channelNamed('Işık TV'),
  tsChannel: channelNamed('Gündem 24'),
  radio: channelNamed('Radyo Boğaziçi'),
  /** A 15-minute MP4, with subtitles in `SUBTITLES_DIR`. */
  film: filmNamed('The Quiet Harbour'),
  /** Two minutes of HLS with English and Turkish sound and subtitles. */
  dubbedFilm: filmNamed('Two Tongues'),
  /** Two seasons of 14-minute MP4 episodes. */
  show: showNamed('Night Shift'),
};

const stations = SHOWCASE.channels.filter(channel => channel.radio);

/** What a check of either source type finds. */
export const COUNTS = {
  live: SHOWCASE.channels.length - stations.length,
  movies: SHOWCASE.films.length,
  series: SHOWCASE.shows.length,
  radio: stations.length,
};

/** A folder for the backend's subtitle search. */
export const SUBTITLES_DIR = join(__dirname, '../../subtitles');
