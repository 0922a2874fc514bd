import { remembering } from '../text/strings';
import { scanAttributes } from './attributes';

/** What an `#EXTINF` line says. Absent values are empty. */
export interface EntryInfo {
  name: string;
  guideId: string;
  guideName: string;
  logo: string;
  group: string;
  /** Every other attribute, since most entries have none. */
  others: Map<string, string> | null;
  /** A quoted value goes on in the next line. */
  isUnfinished: boolean;
}

const TAG = /^#EXTINF\s*:?\s*[-+]?[\d.]*/i;
const PLAIN_LEAD = /^(?:#EXTINF: ?-?[\d.]*)? *([A-Za-z][\w-]*)=$/;

export const blankInfo = (): EntryInfo => ({
  name: '',
  guideId: '',
  guideName: '',
  logo: '',
  group: '',
  others: null,
  isUnfinished: false,
});

function note(info: EntryInfo, name: string, value: string): void {
  if (name === 'tvg-id') {
    info.guideId = value;
  } else if (name === 'tvg-name') {
    info.guideName = value;
  } else if (name === 'tvg-logo') {
    info.logo = value;
  } else if (name === 'group-title') {
    info.group = value;
  } else {
    (info.others ??= new Map()).set(name, value);
  }
}

const nameInLead = remembering(lead => PLAIN_LEAD.exec(lead)?.[1]?.toLowerCase() ?? '');

/** The usual line, whose values are all in double quotes, taken apart by one native split. */
function readPlainLine(line: string): EntryInfo | null {
  const parts = line.split('"');
  const last = parts.length - 1;
  const title = parts[last] as string;
  if (last % 2 || title[0] !== ',') {
    return null;
  }
  const info = blankInfo();
  for (let index = 0; index < last; index += 2) {
    const name = nameInLead(parts[index] as string);
    if (!name) {
      return null;
    }
    const value = parts[index + 1];
    if (value) {
      note(info, name, value.trim());
    }
  }
  info.name = title.slice(1).trim();
  return info;
}

function readAnyLine(line: string): EntryInfo {
  const info = blankInfo();
  const from = TAG.exec(line)?.[0].length ?? 0;
  const end = scanAttributes(line, from, (name, value) => value && note(info, name, value));
  info.isUnfinished = end < 0;
  const comma = end < 0 ? line.lastIndexOf(',') : line.indexOf(',', end);
  info.name = comma < 0 && end < 0 ? '' : line.slice(comma < 0 ? end : comma + 1).trim();
  return info;
}

export const readEntryInfo = (line: string): EntryInfo => readPlainLine(line) ?? readAnyLine(line);
