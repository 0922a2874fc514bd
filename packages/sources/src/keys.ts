import type { ItemKind } from './model/rows';
import { clip, swap } from './text/strings';

/** `#` starts the suffix that tells apart streams with one key. */
const withoutHash = (text: string): string => swap(text, '#', '%23');

/** Keys are shared between devices and outlive refreshes, so their form must never change. */
export const keyForId = (kind: ItemKind | 'episode', id: string): string =>
  kind + ':' + (id.indexOf('#') < 0 ? id : withoutHash(id));

export const idInKey = (key: string): string => swap(key.slice(key.indexOf(':') + 1), '%23', '#');

export const keyForName = (kind: ItemKind | 'episode', name: string, guideId = ''): string =>
  withoutHash(kind + ':~' + clip(name, 120) + (guideId && '|' + clip(guideId, 60)));
