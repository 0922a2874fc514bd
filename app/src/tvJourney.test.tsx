import { SAMPLES, startProvider } from '@iptv-player/provider';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { findButton, findText, startWithPanel, tap } from '../testing/journey';
import { discardPhone } from '../testing/phone';
import { focusRequests } from '../testing/remote';

jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(true);

const backListeners: (() => boolean)[] = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.unshift(listener);
  return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
});
const pressBack = () => act(async () => backListeners.some(listener => listener()));
const expectFocusOn = (name: string) =>
  waitFor(() => expect(focusRequests.at(-1)).toBe(name), { timeout: 10_000 });

let provider;
beforeAll(async () => {
  provider = await startProvider();
});
afterAll(async () => {
  await provider.stop();
  discardPhone();
});

test('focus is asked for natively on each screen, and given back after Back', async () => {
  const { channel, turkishChannel, film } = SAMPLES;
  await startWithPanel(provider);
  await expectFocusOn('Watch');

  await tap('Live');
  await expectFocusOn(channel.name);
  fireEvent(await findButton(turkishChannel.name), 'focus', { nativeEvent: {} });
  fireEvent(await findButton(turkishChannel.name), 'longPress');
  await expectFocusOn('Add to favourites');
  await pressBack();
  await expectFocusOn(turkishChannel.name);

  await tap('Movies');
  await expectFocusOn(film.name);
  await tap(film.name);
  await findText(/15 min/);
  await expectFocusOn('Play');
  await pressBack();
  await expectFocusOn(film.name);
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
}, 180_000);
