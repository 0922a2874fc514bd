import type { PanelConnection } from '../model/connection';

/** A service that has no login refuses an empty one, so empty values are left out. */
export function panelAddress(
  { serverUrl, username, password }: PanelConnection,
  page: 'player_api.php' | 'xmltv.php' | 'get.php',
  parameters: Record<string, string> = {},
): string {
  const query = Object.entries({ username, password, ...parameters })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${serverUrl}/${page}${query && `?${query}`}`;
}
