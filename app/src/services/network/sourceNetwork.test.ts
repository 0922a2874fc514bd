import { createHash, randomBytes } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { HttpResponse } from '@iptv-player/sources';

import { launch } from '../../../testing/app';
import { discardPhone, filesIn, phone } from '../../../testing/phone';
import { serve, until } from '../../../testing/serve';

const MB = 1024 * 1024;
const spooled = () => filesIn('cache').filter(path => path.includes('downloads'));
const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

const get = async (url: string, bulk = false) => {
  const controller = new AbortController();
  const { networkFor }: typeof import('./sourceNetwork') = require('./sourceNetwork');
  const { signal } = controller;
  const response = await networkFor('a').http({
    url,
    headers: { 'User-Agent': 'Box' },
    signal,
    bulk,
  });
  return { response, abort: () => controller.abort() };
};

const readInto = async (response: HttpResponse, chunks: Uint8Array[], bytes = Infinity) => {
  for (let count = 0; count < bytes;) {
    const chunk = await response.read();
    if (chunk === null) {
      break;
    }
    chunks.push(chunk);
    count += chunk.length;
  }
  return Buffer.concat(chunks);
};

/** A bulk download whose body the test writes. */
const openDownload = async () => {
  let sender!: ServerResponse;
  const { url } = await serve((_, response) => (sender = response).flushHeaders());
  return { ...(await get(url, true)), sender };
};

afterEach(discardPhone);

test('a request carries no cookie, token or identifier, keeps no cookie, and is not cached', async () => {
  await require('../backend').sessionToken.save('token');
  phone.cookies.set('127.0.0.1', 'visitor=1');
  const { url, requests } = await serve((_, response) =>
    response.writeHead(200, { 'Set-Cookie': 'visitor=2' }).end('hello'),
  );
  const { response } = await get(url);
  expect((await readInto(response, [])).toString()).toBe('hello');
  expect({ ...requests[0]!.headers }).toEqual({
    host: url.replace('http://', ''),
    connection: 'close',
    'user-agent': 'Box',
    'cache-control': 'no-store',
  });
  expect(phone.cookies.get('127.0.0.1')).toBe('visitor=1');
});

test('hosts are noted, also after a redirect, without login, port or path', async () => {
  const { library } = await launch();
  const target = await serve((_, response) => response.end());
  const { url } = await serve((_, response) =>
    response.writeHead(302, { Location: target.url }).end(),
  );
  await get(`${url.replace('127.0.0.1', 'me:secret@localhost')}/get.php?password=secret`);
  await until(async () => (await library.journal.hosts()).length === 2);
  expect(
    (await library.journal.hosts()).map(({ host, purpose }) => [host, purpose]).sort(),
  ).toEqual([
    ['127.0.0.1', 'source'],
    ['localhost', 'source'],
  ]);
});

test("a file on the device is never read on a playlist's word", async () => {
  await expect(get('file:///list.m3u')).rejects.toThrow('Only http and https');
});

test('a bulk body is handed on as it arrives, and needs no file while the reader keeps up', async () => {
  const { response, sender } = await openDownload();
  for (let piece = 0; piece < 12; piece++) {
    const bytes = randomBytes(MB / 4);
    sender.write(bytes);
    expect(digest(await readInto(response, [], bytes.length))).toBe(digest(bytes));
  }
  expect(spooled()).toEqual([]);
});

test("a slow reader's backlog waits on disk, comes back in order, and is then deleted", async () => {
  const { response, sender } = await openDownload();
  const body = randomBytes(18 * MB);
  const chunks: Uint8Array[] = [];
  // Three rounds: the reader falls behind, half catches up, catches up, and falls behind again.
  for (const [round, readUpTo] of [3 * MB, 12 * MB, Infinity].entries()) {
    const freeBefore = phone.freeBytes;
    sender.write(body.subarray(round * 6 * MB, (round + 1) * 6 * MB));
    if (readUpTo === Infinity) {
      sender.end();
    }
    await until(() => freeBefore - phone.freeBytes > 4.5 * MB);
    expect(spooled()).toHaveLength(1);
    await readInto(response, chunks, readUpTo - Buffer.concat(chunks).length);
  }
  expect(digest(Buffer.concat(chunks))).toBe(digest(body));
  expect(spooled()).toEqual([]);
});

test('aborting closes the connection and deletes the file', async () => {
  const { response, sender, abort } = await openDownload();
  sender.write(randomBytes(3 * MB));
  await until(() => spooled().length === 1);
  abort();
  expect(spooled()).toEqual([]);
  await expect(response.read()).rejects.toThrow();
  await until(() => sender.destroyed);
});

test('a broken connection gives what arrived, and then the error', async () => {
  const { response, sender } = await openDownload();
  await new Promise(resolve => sender.write(randomBytes(3 * MB), resolve));
  sender.socket!.end();
  const chunks: Uint8Array[] = [];
  await expect(readInto(response, chunks)).rejects.toThrow('unexpected end of stream');
  expect(Buffer.concat(chunks)).toHaveLength(3 * MB);
  expect(spooled()).toEqual([]);
});

test('a disk that fills up is a StorageFullError, with room left for saving progress', async () => {
  phone.freeBytes = 34 * MB;
  const { response, sender } = await openDownload();
  sender.end(randomBytes(8 * MB));
  await until(() => phone.freeBytes < 32 * MB && spooled().length === 0);
  await expect(response.read()).rejects.toBeInstanceOf(
    require('@iptv-player/sources').StorageFullError,
  );
  expect(phone.freeBytes).toBeGreaterThan(30 * MB);
});
