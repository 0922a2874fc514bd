import { SAMPLES, startProvider } from '@iptv-player/provider';
import { screen, waitFor } from '@testing-library/react-native';
import { filesHolding } from '../testing/app';
import { findButton, findText, startWithPanel, tap } from '../testing/journey';
import { discardPhone } from '../testing/phone';

let provider;
beforeAll(async () => {
  provider = await startProvider();
});
afterAll(async () => {
  await provider.stop();
  discardPhone();
});

// The browser never loads the native files, so every main screen is drawn with them here.
test('a guest adds a panel, browses it and starts a channel', async () => {
  await startWithPanel(provider);
  await tap('Movies');
  await tap(SAMPLES.film.name);
  await findText(SAMPLES.film.plot);
  await tap('Back');
  await tap('Series');
  await tap(SAMPLES.show.name);
  await findButton(/^S1 E1 /);
  await tap('Back');
  await tap('Settings');
  await tap('Privacy');
  await screen.findByRole('switch', { name: 'Analytics' });

  await tap('Live');
  await findButton(SAMPLES.channel.name);
  await tap('Guide');
  await screen.findAllByRole('button', { name: /, \d\d:\d\d–/ });
  await tap('Back');
  await tap(SAMPLES.channel.name);
  await findButton('Pause');
  await tap('Back');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull());
  expect(filesHolding(provider.password)).toEqual([]);
}, 180_000);
