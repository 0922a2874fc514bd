// Draws the icons and the TV banner from mark.svg. Needs rsvg-convert; the results are committed.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP = path.join(__dirname, '../app');
const BRAND = path.join(APP, 'src/assets/brand');
const FONT = require.resolve('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf');
const GROUND = '<rect width="100%" height="100%" />';
const MARK = readFileSync(path.join(BRAND, 'mark.svg'), 'utf8');

const mark = (x: number, y: number, size: number): string =>
  MARK.replace('<svg', `<svg x="${x}" y="${y}" width="${size}" height="${size}"`);

// A triangle looks centred only when it sits a little to the right.
const centredMark = (canvas: number, size: number): string =>
  mark((canvas - size) / 2 + size * 0.07, (canvas - size) / 2, size);

const name = (line: string, y: number): string =>
  `<text x="262" y="${y}" font-family="Outfit" font-size="66" fill="#F1F1F1">${line}</text>`;

const PICTURES: Record<string, [width: number, height: number, body: string]> = {
  'icon.png': [1024, 1024, GROUND + centredMark(1024, 580)],
  // Launchers crop to the middle 66 of 108 units, often as a circle.
  'adaptive-icon.png': [1024, 1024, centredMark(1024, 400)],
  'favicon.png': [96, 96, GROUND + centredMark(96, 72)],
  'tv-banner.png': [
    640,
    360,
    GROUND + mark(66, 100, 160) + name('Iptv Media', 168) + name('Player', 238),
  ],
};

const scratch = mkdtempSync(path.join(tmpdir(), 'brand-'));
const fontConfig = path.join(scratch, 'fonts.conf');
writeFileSync(
  fontConfig,
  `<fontconfig><dir>${path.dirname(FONT)}</dir><cachedir>${scratch}</cachedir></fontconfig>`,
);
for (const [file, [width, height, body]] of Object.entries(PICTURES)) {
  execFileSync('rsvg-convert', ['--output', path.join(BRAND, file)], {
    input: `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    env: { ...process.env, FONTCONFIG_FILE: fontConfig },
  });
}
rmSync(scratch, { recursive: true });
writeFileSync(path.join(APP, 'public/mark.svg'), MARK);
