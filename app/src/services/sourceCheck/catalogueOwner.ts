import { panelOf, type Connection } from '@iptv-player/sources';
import { getLibrary } from '@services/library';
import { connections } from '@services/storage/connections';

/** A panel's lists outlast its password. A playlist's addresses are filled in from its whole link. */
const ownerOf = (connection: Connection): string => {
  const panel = panelOf(connection);
  return JSON.stringify(
    connection.type === 'm3u' && !panel
      ? [connection.playlistUrl, connection.guideUrl]
      : [panel?.serverUrl, panel?.username],
  );
};

/**
 * Whether what is cached for a source can be played with this connection. Another provider's ids
 * would play the wrong streams, and its addresses would be given the new login.
 */
export const ownsCatalogue = async (sourceId: string, connection: Connection): Promise<boolean> => {
  const stored = await connections.load(sourceId);
  return stored !== null && ownerOf(stored) === ownerOf(connection);
};

/** Drops a source's lists, details and guide. Favourites and progress stay. */
export const dropCatalogue = async (sourceId: string): Promise<void> => {
  const nothing = await getLibrary().beginImport(sourceId, { replace: true });
  try {
    await nothing.publish();
  } finally {
    // Freeing a large catalogue's pages is slow, and the next start would finish it.
    nothing.close().catch(() => null);
  }
};
