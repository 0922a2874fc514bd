export const SECRET_NAMES = Object.freeze({
  catalogueKey: 'catalogue-key',
  installId: 'install-id',
  session: 'session',
});
