import { MINUTE, SECOND } from '../limits';

const ZONE_HOURS: Record<string, number> = {
  ...{ WEST: 1, BST: 1, CET: 1, MET: 1, CEST: 2, MEST: 2, EET: 2, EEST: 3, TRT: 3, MSK: 3 },
  ...{ EDT: -4, EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8 },
  ...{ HKT: 8, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 },
};

const DATE_TIME =
  /^((?:19|20|21)\d\d)(?:-?(\d\d)(?:-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?)?)?(?!\d)\s*(.*)$/;
const ZONE = /^([a-z]*)\s*(?:([+-]?)(\d\d?):?(\d\d)?)?$/i;

function zoneMinutes(zone: string): number {
  const [, name = '', sign, hours, minutes = '0'] = ZONE.exec(zone) ?? [];
  if (hours === undefined) {
    return (ZONE_HOURS[name.toUpperCase()] ?? 0) * 60;
  }
  return (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes);
}

/** A guide's time in epoch milliseconds, or NaN. One with no zone is in UTC. */
export function parseGuideTime(typed: string): number {
  const text = typed.trim();
  const [, year, month = 1, day = 1, hour = 0, minute = 0, second = 0, zone = ''] =
    DATE_TIME.exec(text) ?? [];
  if (year && +month >= 1 && +month <= 12 && +day >= 1 && +day <= 31 && +hour <= 24) {
    return Date.UTC(+year, +month - 1, +day, +hour, +minute, +second) - zoneMinutes(zone) * MINUTE;
  }
  return /^\d{10}$/.test(text) ? +text * SECOND : /^\d{13}$/.test(text) ? +text : NaN;
}
