// Nothing is spooled here, and a page cannot reach the browser's own cache of pictures.
export const clearOldDownloads = (): void => {};

export const clearNetworkLeftovers = async (_sourceId?: string): Promise<void> => {};
