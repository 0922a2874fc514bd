import type { Programme } from '../catalogue/model';
import { phpJson } from '../formats/panelRows';
import {
  entryText,
  panelAddresses,
  plainAddresses,
  type AddressOf,
  type PlaylistEntry,
} from '../formats/playlist';
import { escapeXml, programmeText, xmltvTime } from '../formats/xmltv';
import { DEFAULT_SETTINGS } from '../settings';

/** How a large source is made up and written. The sizes are those at scale 1. */
export interface Shape {
  live: number;
  radio: number;
  movies: number;
  series: number;
  guideChannels: number;
  guideHours: number;
  syllables: string[];
  generation: 'older' | 'newer';
  programmeOrder: 'byChannel' | 'byTime';
  addresses(base: string): AddressOf;
  json(value: unknown): string;
  entry(entry: PlaylistEntry, index: number): string;
  programme(programme: Programme): string;
}

/** What an Xtream panel exports: mostly films and episodes, in uniform lines. */
const panel: Shape = {
  live: 20_000,
  radio: 0,
  movies: 60_000,
  series: 6_000,
  guideChannels: 5_000,
  guideHours: 96,
  syllables:
    'ba ce dağ el fır gü hi ır ka lo me nur ol pa rüz sa şe ti un va ye zé ar ken mo ri tor çi öz an is le'.split(
      ' ',
    ),
  generation: 'older',
  programmeOrder: 'byChannel',
  addresses: base => panelAddresses(base, DEFAULT_SETTINGS),
  json: phpJson,
  entry: entryText,
  programme: programmeText,
};

/** A list merged from many places: mostly channels, uneven attributes, an indented guide. */
const merged: Shape = {
  live: 100_000,
  radio: 10_000,
  movies: 40_000,
  series: 2_500,
  guideChannels: 7_000,
  guideHours: 60,
  syllables:
    'the nor wes ing ter sto ña qué mü ßen ко ва ни ст ال مر ya şı ğu ber lin co ast ford'.split(
      ' ',
    ),
  generation: 'newer',
  programmeOrder: 'byTime',
  addresses: base => (kind, stream) =>
    `${plainAddresses(base)(kind, stream)}?token=${(stream.id * 2_654_435).toString(36)}`,
  json: value => JSON.stringify(value),
  entry: ({ name, logo, group, guideId, radio, lines }, index) => {
    const attributes = [
      index % 7 !== 0 && `group-title="${group}"`,
      index % 3 !== 0 && `tvg-logo="${logo}"`,
      index % 4 === 0 && `tvg-chno=${index + 1} catchup="shift" catchup-days="3"`,
      guideId && `tvg-id="${guideId}"`,
      radio && 'radio="true"',
    ];
    const parts = [
      `#EXTINF:0 ${attributes.filter(Boolean).join(' ')}, ${name}`,
      index % 7 === 0 && `#EXTGRP:${group}`,
      index % 11 === 0 && '#EXTVLCOPT:http-user-agent=Mozilla/5.0 (KHTML, like Gecko)',
      ...lines,
    ];
    return `${parts.filter(Boolean).join('\n')}\n`;
  },
  programme: ({ guideId, start, stop, title, description }) =>
    `  <programme channel="${guideId}" start="${xmltvTime(start)}" stop="${xmltvTime(stop)}">
    <title lang="en">${escapeXml(title)}</title>
    <sub-title lang="en">${escapeXml(description.slice(0, 20))}</sub-title>
    <desc lang="en">${escapeXml(description)}</desc>
    <category lang="en">Series</category>
    <episode-num system="xmltv_ns">0.${title.length}.</episode-num>
  </programme>\n`,
};

export const SHAPES = { panel, merged };
