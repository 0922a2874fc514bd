/** Another browser tab has the database open. */
export class StorageBusyError extends Error {
  override name = 'StorageBusyError';
}

/** Browsers give a plain http page neither a database nor encryption, except on localhost. */
export class InsecurePageError extends Error {
  override name = 'InsecurePageError';
}
