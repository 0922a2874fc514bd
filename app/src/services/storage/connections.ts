import type { Connection } from '@iptv-player/sources';

import { SECRET_NAMES } from './secretNames';
import { secrets } from './secrets';

/** How to reach each source. Load one when it is needed, and keep it out of Redux. */
export const connections = {
  /** Null when it is gone, as after a restore: the source must ask for it again. */
  async load(sourceId: string): Promise<Connection | null> {
    const stored = await secrets.get(SECRET_NAMES.connection(sourceId));
    return stored === null ? null : (JSON.parse(stored) as Connection);
  },

  save: (sourceId: string, connection: Connection): Promise<void> =>
    secrets.set(SECRET_NAMES.connection(sourceId), JSON.stringify(connection)),

  remove: (sourceId: string): Promise<void> => secrets.remove(SECRET_NAMES.connection(sourceId)),
};
