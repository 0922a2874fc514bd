import { COUNTS, SAMPLES, startProvider } from '@iptv-player/provider';

import { discardPhone, phone, quitApp } from '../../../testing/phone';
import { serve, until } from '../../../testing/serve';
import { panelAt, startStore } from '../../../testing/store';

const NOTHING = { live: 0, movie: 0, series: 0, radio: 0 };
const pause = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

let provider;
beforeEach(async () => {
  provider = await startProvider();
});
afterEach(async () => {
  discardPhone();
  await provider.stop();
});

const playlistAt = (playlistUrl: string) => ({ type: 'm3u', playlistUrl, guideUrl: null }) as const;

const favourite = async ({ catalogue, lists }) => {
  const [film] = await catalogue.search('home', SAMPLES.film.name);
  await lists.add('favourite', film);
  return film;
};

/** A panel that has one channel and nothing else. */
const smallPanel = () =>
  serve(({ url }, response) => {
    const action = new URL(url!, 'http://panel').searchParams.get('action');
    const rows = action === 'get_live_streams' ? [{ stream_id: 1, name: 'Only channel' }] : [];
    response.end(JSON.stringify(action ? rows : { user_info: { auth: 1, status: 'Active' } }));
  });

/** Saves the panel as soon as its channels are in, while the rest is still on its way. */
const saveEarly = async app => {
  provider.set({ delayMs: 150 });
  const { run, save } = app.check('home', panelAt(provider));
  await until(() => !!run.progress.get()?.success);
  await save();
};

describe('a source that is edited to another provider', () => {
  test('never gives the old provider’s streams the new login, and keeps its favourites', async () => {
    const app = await startStore();
    const { loadHandedStream } = require('@services/player/loadPlayable');
    await app.put('home', playlistAt(provider.playlistUrl));
    const film = await favourite(app.library);
    const broken = await serve((_, response) => response.writeHead(500).end());

    await app.put('home', playlistAt(`${broken.url}/list?username=me&password=new-secret`));
    expect(await loadHandedStream({ ...film, episodeKey: null })).toBeNull();

    await app.put('home', playlistAt(provider.playlistUrl));
    expect(await app.library.lists.entries('favourite', 'home')).toMatchObject([{ item: film }]);
  });

  test('keeps none of the lists that the new one lacks', async () => {
    const app = await startStore();
    await app.put('home', panelAt(provider));
    await app.put('home', panelAt({ ...(await smallPanel()), username: 'a', password: 'b' }));
    expect(await app.library.catalogue.counts('home')).toEqual({ ...NOTHING, live: 1 });
  });

  test('has no old catalogue beside the new login when the app ends half way', async () => {
    const app = await startStore();
    await app.put('home', panelAt(provider));
    const { run, save } = app.check('home', playlistAt('http://127.0.0.1:1/list?password=new'));
    await run.finished;
    jest.spyOn(app.library.sources, 'save').mockRejectedValue(new Error('The app has ended.'));
    await expect(save()).rejects.toThrow('ended');
    quitApp();
    expect(await (await startStore()).library.catalogue.counts('home')).toEqual(NOTHING);
  });
});

test('a new password that is saved anyway keeps the catalogue', async () => {
  const app = await startStore();
  await app.put('home', panelAt(provider));
  await app.put('home', panelAt({ ...provider, password: 'mistyped' }));
  expect((await app.library.catalogue.counts('home')).movie).toBe(COUNTS.movies);
});

test('an import that a cancelled edit interrupted goes on', async () => {
  const app = await startStore();
  await saveEarly(app);
  await pause(100);
  await app.check('home', panelAt(provider)).run.stop();
  await until(async () => (await app.library.catalogue.counts('home')).series > 0);
  await app.settled('home');
  expect((await app.library.catalogue.counts('home')).movie).toBe(COUNTS.movies);
});

test('an import that the end of the app interrupted goes on at the next start', async () => {
  await saveEarly(await startStore());
  quitApp();
  const app = await startStore();
  await until(async () => (await app.library.catalogue.counts('home')).series > 0);
  await app.settled('home');
  expect(app.state().sources.list[0].lastCheck.report.guide.found).toBe(true);
});

test('a result that was overtaken by another check is not recorded as imported', async () => {
  const app = await startStore();
  await app.put('home', playlistAt((await smallPanel()).url));
  const { run, save } = app.check('home', panelAt(provider));
  await run.finished;
  await run.stop();
  await save();
  await until(async () => (await app.library.catalogue.counts('home')).series > 0);
  await app.settled('home');
  expect(app.state().sources.list[0].lastCheck.report.verdict).toBe('ok');
});

test('a source that is deleted during its import is asked for nothing more', async () => {
  const app = await startStore();
  await saveEarly(app);
  await require('./savedSources').deleteSource({ id: 'home', type: 'xtream' });
  await pause(50);
  provider.requests.length = 0;
  await pause(600);
  expect(provider.requests).toEqual([]);
  expect(app.state().sources).toMatchObject({ list: [], checks: {} });
});

test('erasing during one refresh does not start the next', async () => {
  const app = await startStore();
  const { connections } = require('@services/storage/connections');
  provider.set({ delayMs: 150 });
  for (const id of ['first', 'second']) {
    await connections.save(id, panelAt(provider));
    await app.library.sources.save({ id, type: 'xtream', name: id, options: {} });
  }
  await until(() => provider.requests.length > 0);
  // Releasing a stream or telling the backend can take seconds.
  jest.spyOn(require('@services/player/player').player, 'stop').mockReturnValue(pause(300));
  app.store.dispatch(require('@services/store/session/Slices').eraseRequested());
  await until(() => !app.state().session.erasing);
  provider.requests.length = 0;
  await pause(600);
  expect(provider.requests).toEqual([]);
  expect(await app.library.journal.hosts()).toEqual([]);
});

test('a keychain that fails for one source leaves another’s import running', async () => {
  const app = await startStore();
  await app.put('other', playlistAt(provider.playlistUrl));
  await saveEarly(app);
  phone.beforeKeychainCall = (_, key) => {
    if (key.endsWith('other')) throw new Error('The entry cannot be read.');
  };
  app.store.dispatch(require('@services/store/sources/Slices').recheckRequested('other'));
  await app.settled('home');
  expect(await app.library.sources.all()).toMatchObject([
    { id: 'other' },
    { id: 'home', lastCheck: { report: { guide: { found: true } } } },
  ]);
});
