import type { ItemKind } from './model/rows';
import { clip } from './text/strings';

/** Keys are shared between devices and outlive refreshes, so their form must never change. */
export const keyForId = (kind: ItemKind | 'episode', id: string): string => `${kind}:${id}`;

export const idInKey = (key: string): string => key.slice(key.indexOf(':') + 1);

export const keyForName = (kind: ItemKind | 'episode', name: string, guideId = ''): string =>
  `${kind}:~${clip(name, 120)}${guideId && `|${clip(guideId, 60)}`}`;
