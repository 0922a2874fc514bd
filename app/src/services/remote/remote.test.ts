import { act, renderHook } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { usePlayPauseKey } from './usePlayPauseKey';
import { REPEAT_MS, useRemoteKeys } from './useRemoteKeys';

const [DOWN, UP, NO_ACTION] = [0, 1, -1];

/** As ReactAndroidHWInputDeviceHelper emits it. */
const send = (eventType, eventKeyAction) =>
  act(() => DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction, tag: 7 }));
const pass = milliseconds => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const listen = () => {
  const heard = [];
  const hook = renderHook(
    enabled => useRemoteKeys((key, repeats) => heard.push(`${key} ${repeats}`), enabled),
    { initialProps: true },
  );
  return { heard, ...hook };
};

if (Platform.OS === 'android') {
  describe('the remote', () => {
    test('a short press counts once, and focus changes not at all', () => {
      const { heard } = listen();
      send('blur', NO_ACTION);
      send('focus', NO_ACTION);
      ['right', 'channelUp', 'playPause', 'select', 'red'].forEach(type => send(type, UP));
      pass(2000);
      expect(heard).toEqual(['right 0', 'channelUp 0', 'playPause 0', 'select 0']);
    });

    test('it still counts once in a build that sends key-down too', () => {
      const { heard } = listen();
      send('left', DOWN);
      send('left', UP);
      expect(heard).toEqual(['left 0']);
    });

    test('a held arrow repeats until its release, across a change of focus', () => {
      const { heard } = listen();
      send('longLeft', DOWN);
      pass(REPEAT_MS);
      send('focus', NO_ACTION);
      send(null, UP);
      pass(REPEAT_MS * 2);
      send('longLeft', UP);
      pass(2000);
      expect(heard).toEqual(['left 0', 'left 1', 'left 2', 'left 3']);
    });

    test('a held OK does not repeat', () => {
      const { heard } = listen();
      send('longSelect', DOWN);
      pass(2000);
      send('longSelect', UP);
      expect(heard).toEqual([]);
    });

    test.each([
      ['another key', () => send('longSelect', UP)],
      [
        'leaving the app',
        () => act(() => AppState.addEventListener.mock.lastCall[1]('background')),
      ],
      ['being disabled', hook => hook.rerender(false)],
    ])('a hold whose release is lost ends with %s', (_, interrupt) => {
      const hook = listen();
      send('longRight', DOWN);
      interrupt(hook);
      pass(2000);
      expect(hook.heard).toEqual(['right 0']);
    });
  });
} else {
  test('an iPhone, which has no remote module, hears nothing', () => {
    const { heard, unmount } = listen();
    send('right', UP);
    unmount();
    expect(heard).toEqual([]);
  });
}

describe('the play/pause key', () => {
  const setUp = () => {
    const toggle = jest.fn();
    const { result, rerender } = renderHook(running => usePlayPauseKey(running, toggle), {
      initialProps: true,
    });
    return { toggle, keyUp: () => act(() => result.current()), becomes: rerender };
  };

  test('leaves alone what the media session did, heard before or after the key', () => {
    const { toggle, keyUp, becomes } = setUp();
    becomes(false);
    pass(150);
    keyUp();
    pass(500);
    keyUp();
    pass(100);
    becomes(true);
    pass(1000);
    expect(toggle).not.toHaveBeenCalled();
  });

  test('toggles on each press that the session ignores', () => {
    const { toggle, keyUp, becomes } = setUp();
    keyUp();
    pass(400);
    becomes(false);
    keyUp();
    pass(400);
    expect(toggle).toHaveBeenCalledTimes(2);
  });
});
