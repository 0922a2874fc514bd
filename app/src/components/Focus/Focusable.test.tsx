import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LONG_PRESS_MS } from '@configs/timings';
import { palette } from '@themes/palette';
import { focusRequests } from '../../../testing/remote';
import { Focusable } from './Focusable';
import { FocusGroup } from './FocusGroup';

const device = require('@services/device');
jest.mock('@services/device', () => ({ isTv: true }));

// The events that the native view sends, with nothing in between.
const send = (name: string, handler: string) =>
  act(() => screen.getByRole('button', { name }).props[handler]({ nativeEvent: {} }));
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const styleOf = (name: string) =>
  Object.assign({}, ...screen.getByRole('button', { name }).props.style.filter(Boolean));

const handlers = { onPress: jest.fn(), onLongPress: jest.fn() };
const showChannelAndMenu = () => {
  render(
    <>
      <Focusable label="Channel" {...handlers} />
      <Focusable label="Hide" onPress={handlers.onPress} />
    </>,
  );
  send('Channel', 'onFocus');
};
const moveToMenu = () => {
  send('Channel', 'onBlur');
  send('Hide', 'onFocus');
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  device.isTv = true;
  focusRequests.length = 0;
});

test('OK held opens a menu, and its key-up presses nothing and leaves nothing dimmed', () => {
  showChannelAndMenu();
  send('Channel', 'onPressIn');
  expect(styleOf('Channel').opacity).toBeLessThan(1);
  wait(LONG_PRESS_MS);
  expect(handlers.onLongPress).toHaveBeenCalledTimes(1);
  moveToMenu();
  send('Hide', 'onPressOut');
  expect(handlers.onPress).not.toHaveBeenCalled();

  send('Hide', 'onBlur');
  send('Channel', 'onFocus');
  expect(styleOf('Channel').opacity).toBeUndefined();
  send('Channel', 'onPressIn');
  wait(LONG_PRESS_MS);
  expect(handlers.onLongPress).toHaveBeenCalledTimes(2);
});

test('an arrow pressed before OK is up does not turn the press into a hold', () => {
  showChannelAndMenu();
  send('Channel', 'onPressIn');
  moveToMenu();
  send('Hide', 'onPressOut');
  wait(LONG_PRESS_MS);
  expect(handlers.onLongPress).not.toHaveBeenCalled();
});

test('focus is asked for only after mounting, and for the last control that wants it', () => {
  render(
    <>
      <Focusable label="First" preferred />
      <Focusable label="Second" preferred />
    </>,
  );
  expect(focusRequests).toEqual([]);
  wait(1000);
  expect(focusRequests).toEqual(['Second']);
  expect(styleOf('Second').backgroundColor).toBe(palette.text);
});

test('a control that kept the focus while it was covered still shows it', () => {
  const page = (active: boolean) => (
    <FocusGroup active={active}>
      <Focusable label="Channel" />
    </FocusGroup>
  );
  render(page(true));
  wait(1000);
  screen.rerender(page(false));
  screen.rerender(page(true));
  expect(styleOf('Channel').backgroundColor).toBe(palette.text);
});

test('a phone does not light a control that Android focused by itself', () => {
  device.isTv = false;
  render(<Focusable label="Back" />);
  fireEvent(screen.getByRole('button'), 'focus', { nativeEvent: {} });
  expect(styleOf('Back').backgroundColor).toBeUndefined();
});
