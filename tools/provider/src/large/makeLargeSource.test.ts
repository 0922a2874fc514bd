import { parseXmltv } from '@iptv/xmltv';
import { parse } from 'iptv-playlist-parser';
import { readFileSync } from 'node:fs';
import { makeLargeSource, spawnProvider } from '..';
import { invent } from './invent';
import { SHAPES } from './shapes';

const read = path => readFileSync(path, 'utf8');

test.each(['panel', 'merged'])('other readers find the stated counts in a %s source', shape => {
  const { dir, playlistFile, guideFile, counts } = makeLargeSource({ scale: 0.005, shape });
  expect(counts.live + counts.radio + counts.movies + counts.episodes).toBeGreaterThanOrEqual(1000);
  expect(parse(read(playlistFile)).items).toHaveLength(
    counts.live + counts.radio + counts.movies + counts.episodes,
  );
  expect(parseXmltv(read(guideFile)).programmes).toHaveLength(counts.programmes);
  expect(JSON.parse(read(`${dir}/get_vod_streams.json`))).toHaveLength(counts.movies);
});

test('the seed decides the catalogue', () => {
  const catalogue = seed => invent(SHAPES.panel, 0.001, seed).catalogue;
  expect(catalogue(5)).toEqual(catalogue(5));
  expect(catalogue(5)).not.toEqual(catalogue(6));
});

test('served from another process, its logos and streams lead back to that process', async () => {
  const provider = await spawnProvider({ large: { scale: 0.005 } });
  try {
    const { items } = parse(await (await fetch(provider.playlistUrl)).text());
    expect(items).toHaveLength(1000);
    for (const address of [items[0].tvg.logo, items[0].url, items[999].tvg.logo, items[999].url]) {
      expect(new URL(address).origin).toBe(provider.url);
      expect((await fetch(address)).status).toBe(200);
    }
  } finally {
    await provider.stop();
  }
});
