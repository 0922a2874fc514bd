import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { panelLists } from '../formats/panelRows';
import { playlistEntries } from '../formats/playlist';
import { guideText, HOUR_MS } from '../formats/xmltv';
import { invent } from './invent';
import { SHAPES, type Shape } from './shapes';

export interface LargeSourceOptions {
  /** At 1, a playlist of 200,000 entries and a guide of about 400,000 programmes. */
  scale?: number;
  seed?: number;
  shape?: keyof typeof SHAPES;
}

export interface LargeCounts {
  live: number;
  radio: number;
  movies: number;
  series: number;
  episodes: number;
  guideChannels: number;
  programmes: number;
}

export interface LargeSource {
  /** Holds the two files below, and `ACTION.json` for each of the panel's lists. */
  dir: string;
  playlistFile: string;
  guideFile: string;
  counts: LargeCounts;
}

/** The host in the files' addresses. Nothing can listen on it; the server puts its own in. */
export const PLACEHOLDER_HOST = '127.0.0.1:00000';

const CACHE_DIR = join(tmpdir(), 'iptv-player-large-sources');
/** The guide is built around the current time, so a cached one is only used for so long. */
const FRESH_MS = 6 * HOUR_MS;

function* listText<Row>(
  opening: string,
  rows: Iterable<Row>,
  write: (row: Row, index: number) => string,
  closing = '',
): Generator<string> {
  let index = 0;
  yield opening;
  for (const row of rows) {
    yield write(row, index++);
  }
  yield closing;
}

function writeParts(path: string, parts: Iterable<string>): void {
  let pending = '';
  for (const part of parts) {
    pending += part;
    if (pending.length > 1_000_000) {
      fs.appendFileSync(path, pending);
      pending = '';
    }
  }
  fs.appendFileSync(path, pending);
}

function writeSource(dir: string, shape: Shape, scale: number, seed: number): void {
  const base = `http://${PLACEHOLDER_HOST}`;
  const { catalogue, programmes } = invent(shape, scale, seed);
  const { channels, films, shows } = catalogue;

  for (const [action, rows] of Object.entries(panelLists(catalogue, base, shape.generation))) {
    const write = (row: unknown, index: number): string => (index ? ',' : '') + shape.json(row);
    writeParts(join(dir, `${action}.json`), listText('[', rows, write, ']'));
  }
  const entries = playlistEntries(catalogue, base, shape.addresses(base));
  writeParts(join(dir, 'playlist.m3u'), listText('#EXTM3U\r\n', entries, shape.entry));
  let programmeCount = 0;
  const guide = guideText(channels, programmes, base, programme => {
    programmeCount++;
    return shape.programme(programme);
  });
  writeParts(join(dir, 'guide.xml'), guide);

  const radio = channels.filter(channel => channel.radio).length;
  const counts: LargeCounts = {
    live: channels.length - radio,
    radio,
    movies: films.length,
    series: shows.length,
    episodes: shows.reduce((sum, show) => sum + show.episodes.length, 0),
    guideChannels: channels.filter(channel => channel.guideId).length,
    programmes: programmeCount,
  };
  fs.writeFileSync(join(dir, 'counts.json'), JSON.stringify(counts));
}

/** Changes whenever the code that writes the files does. */
function generatorVersion(): string {
  const hash = createHash('sha1');
  for (const folder of [__dirname, join(__dirname, '../formats')]) {
    fs.readdirSync(folder).forEach(file => hash.update(fs.readFileSync(join(folder, file))));
  }
  return hash.digest('hex').slice(0, 8);
}

function removeOldSources(): void {
  for (const path of fs.readdirSync(CACHE_DIR).map(name => join(CACHE_DIR, name))) {
    const madeAt = fs.statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (Date.now() - madeAt > 2 * FRESH_MS) {
      fs.rmSync(path, { recursive: true, force: true });
    }
  }
}

/** Writes an invented provider of a realistic size to a temporary folder, or finds it there. */
export function makeLargeSource(options: LargeSourceOptions = {}): LargeSource {
  const { scale = 1, seed = 1, shape = 'panel' } = options;
  const period = Math.floor(Date.now() / FRESH_MS);
  const dir = join(CACHE_DIR, [shape, scale, seed, period, generatorVersion()].join('-'));
  if (!fs.existsSync(dir)) {
    fs.mkdirSync(CACHE_DIR, { recursive: true });
    removeOldSources();
    const draft = fs.mkdtempSync(`${dir}-draft-`);
    writeSource(draft, SHAPES[shape], scale, seed);
    // Another process may have made the same source meanwhile.
    if (fs.existsSync(dir)) {
      fs.rmSync(draft, { recursive: true });
    } else {
      fs.renameSync(draft, dir);
    }
  }
  return {
    dir,
    playlistFile: join(dir, 'playlist.m3u'),
    guideFile: join(dir, 'guide.xml'),
    counts: JSON.parse(fs.readFileSync(join(dir, 'counts.json'), 'utf8')),
  };
}
