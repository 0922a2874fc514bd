import type { Login } from './catalogue/model';

/** What a user would type to add the provider. */
export interface ProviderAddresses extends Login {
  /** The panel's server address. */
  url: string;
  /** A playlist with no login, whose header names the guide. */
  playlistUrl: string;
  guideUrl: string;
  /** The panel's `get.php` link, with the login in it. */
  panelPlaylistUrl: string;
}

export function addressesOf(url: string, { username, password }: Login): ProviderAddresses {
  const query = new URLSearchParams({ username, password, type: 'm3u_plus', output: 'ts' });
  return {
    url,
    username,
    password,
    playlistUrl: `${url}/playlist.m3u`,
    guideUrl: `${url}/guide.xml`,
    panelPlaylistUrl: `${url}/get.php?${query}`,
  };
}
