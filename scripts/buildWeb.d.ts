/** Exports the app's web build to dist/web, unless nothing has changed since the last one. */
export function buildWeb(): void;
