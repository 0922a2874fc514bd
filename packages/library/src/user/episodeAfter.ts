import type { Episode } from '../model/catalogue';

/** Another copy of the same episode is not the next one. */
export function episodeAfter<Row extends Episode>(episodes: Row[], done: Row): Row | undefined {
  return episodes
    .slice(episodes.indexOf(done) + 1)
    .find(({ season, number }) => season !== done.season || number !== done.number);
}
