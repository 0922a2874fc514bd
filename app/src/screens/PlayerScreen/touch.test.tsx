import { SAMPLES, startProvider } from '@iptv-player/provider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as orientation from 'expo-screen-orientation';
import { findButton, findText, startWithPanel, tap } from '../../../testing/journey';
import { VideoPlayer } from '../../../testing/native/video';
import { discardPhone } from '../../../testing/phone';
import { until } from '../../../testing/serve';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

let provider;
beforeAll(async () => {
  provider = await startProvider();
});
afterAll(async () => {
  await provider.stop();
  discardPhone();
});

test('the slider seeks once, and full screen turns the screen and gives it back', async () => {
  await startWithPanel(provider);
  await tap('Movies');
  await tap(SAMPLES.film.name);
  await tap('Play');
  await until(() => !!VideoPlayer.made[0]?.source);
  const [video] = VideoPlayer.made;
  await act(async () => video.loads({ duration: 900 }));
  await tap('Pause');

  const slider = screen.getByLabelText('Position');
  fireEvent(slider, 'rNCSliderValueChange', { nativeEvent: { value: 125 } });
  await findText('2:05');
  expect(video.position).toBe(0);
  fireEvent(slider, 'rNCSliderSlidingComplete', { nativeEvent: { value: 130 } });
  expect(video.position).toBe(130);

  await tap('Full screen');
  await findButton('Exit full screen');
  expect(orientation.lockAsync).toHaveBeenCalledWith(orientation.OrientationLock.LANDSCAPE);
  expect(video.given.filter(Boolean)).toHaveLength(1);
  await tap('Back');
  await until(() => video.source === null);
  expect(orientation.unlockAsync).toHaveBeenCalledTimes(1);
}, 180_000);
