import iso6391 from 'iso-639-1';
import { iso6392BTo1 } from 'iso-639-2/2b-to-1.js';
import { iso6392TTo1 } from 'iso-639-2/2t-to-1.js';
import type { Track } from '../model/engine';
import { TURKISH_NAMES } from './turkishNames';

export type NameLanguage = 'en' | 'tr';

/** Undetermined, several, none, uncoded, and broadcasters' "original version". */
const NO_LANGUAGE = ['und', 'mul', 'zxx', 'mis', 'qaa'];
/** Withdrawn codes that streams and Android still use, and Norwegian's two written forms. */
const ALIASES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['ji', 'yi'],
  ['nb', 'no'],
  ['nn', 'no'],
  ['scc', 'sr'],
  ['scr', 'hr'],
]);

/** `tr`, `tur`, `TR`, `tr-TR` and `tr_TR` all give `tr`. Null when it names no language. */
export function languageCode(tag: string | null | undefined): string | null {
  const [first = ''] = (tag ?? '').trim().toLowerCase().split(/[-_]/);
  if (!/^[a-z]{2,3}$/.test(first)) {
    return iso6391.getCode(first) || null;
  }
  const code = iso6392BTo1[first] ?? iso6392TTo1[first] ?? first;
  return NO_LANGUAGE.includes(code) ? null : (ALIASES.get(code) ?? code);
}

/** A language with no Turkish name here goes by its own name, and an unknown one by its code. */
export function languageName(tag: string, inLanguage: NameLanguage): string {
  const code = languageCode(tag) ?? tag;
  const name =
    inLanguage === 'tr'
      ? (TURKISH_NAMES.get(code) ?? iso6391.getNativeName(code))
      : iso6391.getName(code);
  return name || code.toUpperCase();
}

/** The languages that Settings offers, in the order of their names. */
export function languageChoices(inLanguage: NameLanguage): { code: string; name: string }[] {
  const { compare } = new Intl.Collator(inLanguage);
  return [...TURKISH_NAMES.keys()]
    .map(code => ({ code, name: languageName(code, inLanguage) }))
    .sort((a, b) => compare(a.name, b.name));
}

/** The language's name, with the stream's own label where that adds something. Null for neither. */
export function trackName({ language, label }: Track, inLanguage: NameLanguage): string | null {
  const code = languageCode(language);
  if (!code) {
    return label || null;
  }
  const name = languageName(code, inLanguage);
  return !label || label === name || languageCode(label) === code ? name : `${name} · ${label}`;
}
