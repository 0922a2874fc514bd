import { createRandom, cycle, times, type Random } from '../random';

/** Top of the sky, horizon, sun, far ground, near ground. */
type Palette = readonly [string, string, string, string, string];

const PALETTES: readonly Palette[] = [
  ['#2b1055', '#ff8c61', '#ffe3a3', '#a8446f', '#1d0b33'],
  ['#03254c', '#4fc3d9', '#f4fbff', '#17719b', '#021627'],
  ['#b3261e', '#ffc55c', '#fff6d6', '#c9572b', '#3a0f0c'],
  ['#0b3d3a', '#c5e99b', '#fffbe0', '#3f8f6b', '#06201f'],
  ['#0a0f3c', '#d6459c', '#ffd1ec', '#532a8c', '#080821'],
  ['#1d4e89', '#ffd9a8', '#ffffff', '#5c86ad', '#10233f'],
  ['#3d1308', '#f48c3c', '#ffe8b8', '#96391b', '#1c0803'],
];

interface Canvas {
  width: number;
  height: number;
  random: Random;
}

/** Each draws the outline of one layer of ground, whose top lies near `level`. */
const TERRAINS = {
  mountains: ({ width, height, random }, level) =>
    times(8, i => {
      const rise = i % 2 ? random.between(0.06, 0.17) : random.between(-0.03, 0.02);
      const x = ((i - 1 + random.between(0, 0.8)) * width) / 6;
      return `L${x | 0} ${(level - rise * height) | 0}`;
    }).join(''),
  sea: ({ width, height, random }, level) => {
    const crest = (width / random.between(5, 9)) | 0;
    const first = `L${-random.below(crest)} ${level}q${crest / 2} ${-height / 28} ${crest} 0`;
    return first + `t${crest} 0`.repeat(10);
  },
  dunes: ({ width, height, random }, level) => {
    const near = (): number => (level + random.between(-0.14, 0.1) * height) | 0;
    return `L0 ${level}C${width * 0.3} ${near()} ${width * 0.6} ${near()} ${width} ${near()}`;
  },
  city: ({ width, height, random }, level) =>
    times(22, () => {
      const roof = (level - random.between(-0.03, 0.15) * height) | 0;
      return `V${roof}h${(width * random.between(0.046, 0.085)) | 0}`;
    }).join(''),
  forest: ({ width, height, random }, level) => {
    const half = height / 45;
    const trees = times(Math.ceil(width / half / 2), () => {
      const tall = (height * random.between(0.05, 0.14)) | 0;
      return `l${half} ${-tall}l${half} ${tall}`;
    });
    return `V${level}${trees.join('')}`;
  },
} satisfies Record<string, (canvas: Canvas, level: number) => string>;

export interface Scene {
  terrain: keyof typeof TERRAINS;
  palette: number;
}

const LAYERS = 4;

/** The shapes of a landscape that fills `width` by `height`; `seed` varies the details. */
export function drawScenery(scene: Scene, seed: number, width: number, height: number): string {
  const random = createRandom(seed);
  const [sky, horizon, sun, far, near] = cycle(PALETTES, scene.palette);
  const at = (x: number, y: number): string => `cx="${(x * width) | 0}" cy="${(y * height) | 0}"`;
  const stars = times(36, () => {
    const place = at(random.between(0, 1), random.between(0, 0.3));
    return `<circle ${place} r="${random.pick([1, 1, 2])}" fill="#fff" opacity=".55"/>`;
  });
  const sunPlace = at(random.between(0.3, 0.75), random.between(0.32, 0.42));
  const glow = [2.1, 1.5, 1].map(size => {
    const radius = (Math.min(width, height) * 0.15 * size) | 0;
    return `<circle ${sunPlace} r="${radius}" fill="${sun}" opacity="${size > 1 ? 0.13 : 1}"/>`;
  });
  const ground = times(LAYERS, layer => {
    const level = (height * (0.58 + layer * 0.095)) | 0;
    const outline = TERRAINS[scene.terrain]({ width, height, random }, level);
    const path = `<path d="M0 ${height}V${level}${outline}H${width}V${height}Z"`;
    return `${path} fill="${far}"/>${path} fill="${near}" opacity="${layer / (LAYERS - 1)}"/>`;
  });
  return [
    `<linearGradient id="sky" x2="0" y2=".65"><stop stop-color="${sky}"/>`,
    `<stop offset="1" stop-color="${horizon}"/></linearGradient>`,
    `<rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    ...stars,
    ...glow,
    ...ground,
  ].join('');
}

export function svgDocument(width: number, height: number, shapes: string): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
}
