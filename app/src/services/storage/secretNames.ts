export const SECRET_NAMES = Object.freeze({
  catalogueKey: 'catalogue-key',
  installId: 'install-id',
  session: 'session',
  connection: (sourceId: string): string => `connection-${sourceId}`,
});
