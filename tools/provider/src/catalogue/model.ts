import type { Scene } from '../pictures/scenery';
import type { StreamFault } from '../settings';

export interface Category {
  id: number;
  name: string;
}

export interface Entry {
  id: number;
  name: string;
  category: Category;
  /** A path on the provider. */
  picture: string;
}

export interface Playable {
  id: number;
  /** The ending of its address. */
  extension: string;
  /** Set on entries that always fail. */
  fault?: StreamFault;
}

export interface Channel extends Entry, Playable {
  guideId: string | null;
  radio?: boolean;
  /** Set on entries that only a playlist can express. `base` is the provider's address. */
  playlistLines?: (base: string) => string[];
}

export interface Title extends Entry {
  year: number;
  rating: number;
  plot: string;
  scene: Scene;
}

export interface Film extends Title, Playable {}

export interface Episode extends Playable {
  season: number;
  number: number;
  name: string;
}

export interface Show extends Title {
  episodes: Episode[];
}

export interface Catalogue {
  channels: Channel[];
  films: Film[];
  shows: Show[];
}

export interface Programme {
  guideId: string;
  start: number;
  stop: number;
  title: string;
  description: string;
}

export interface Login {
  username: string;
  password: string;
}
