import { rmSync, writeFileSync } from 'node:fs';

import { discardPhone, filesIn, phone, phoneFolder, quitApp } from '../../../testing/phone';

const databases = (): typeof import('./databases') => require('./databases');

const fillAndQuit = async () => {
  for (const database of [
    await databases().openUserDatabase(),
    await databases().openCatalogueDatabase(),
  ]) {
    await database.exec('CREATE TABLE notes (text)');
    expect(await database.run('INSERT INTO notes VALUES (?), (?)', ['ş', 2])).toBe(2);
  }
  quitApp();
};

const tables = async (open: 'openUserDatabase' | 'openCatalogueDatabase') =>
  (await databases()[open]()).all('SELECT name FROM sqlite_master');

afterEach(discardPhone);

test('the catalogue lies in the cache folder and opens only with its key', async () => {
  await fillAndQuit();
  expect(filesIn('documents')).toEqual([expect.stringMatching(/user\.db$/)]);
  expect(filesIn('cache')).toEqual([expect.stringMatching(/catalogue\.db$/)]);

  const { openDatabaseFile } = require('./sqlite');
  const keyless = await openDatabaseFile('catalogue.db', `${phoneFolder('cache')}/catalogue`);
  await expect(keyless.all('SELECT * FROM notes')).rejects.toThrow('not a database');
  const catalogue = await databases().openCatalogueDatabase();
  expect(await catalogue.all('SELECT * FROM notes')).toEqual([{ text: 'ş' }, { text: 2 }]);
});

test.each<[string, () => unknown]>([
  ['its key is lost', () => phone.keychain.clear()],
  ['its key is wrong', () => require('./secrets').secrets.set('catalogue-key', 'ab'.repeat(32))],
  ['the system purged it', () => rmSync(phoneFolder('cache'), { recursive: true })],
  ['it is damaged', () => writeFileSync(filesIn('cache')[0]!, 'rubbish'.repeat(1000))],
])('the catalogue starts afresh when %s, and user data stays', async (_, mishap) => {
  await fillAndQuit();
  await mishap();
  expect(await tables('openCatalogueDatabase')).toEqual([]);
  expect(await tables('openUserDatabase')).toEqual([{ name: 'notes' }]);
});

test('a keychain that is locked for now costs no catalogue', async () => {
  await fillAndQuit();
  phone.beforeKeychainCall = () => {
    throw new Error('User interaction is not allowed.');
  };
  await expect(databases().openCatalogueDatabase()).rejects.toThrow('not allowed');
  phone.beforeKeychainCall = () => {};
  expect(await tables('openCatalogueDatabase')).toEqual([{ name: 'notes' }]);
});

test('a build without SQLCipher refuses to keep the catalogue in the clear', async () => {
  phone.hasSqlCipher = false;
  await expect(databases().openCatalogueDatabase()).rejects.toThrow('SQLCipher');
});
