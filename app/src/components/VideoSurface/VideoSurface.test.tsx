import { IDLE_PLAYBACK } from '@iptv-player/playback';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen, within } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { playbackChanged, playerSlice } from '@services/store/player/Slices';
import { VideoPlayer } from '../../../testing/native/video';
import { VideoSurface } from '.';

type Routes = { Live: undefined; Player: undefined; Menu: undefined };
const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const store = configureStore({ reducer: { player: playerSlice.reducer } });

const WithSurface = ({ route }: { route: { name: string } }) => (
  <View testID={route.name}>
    <VideoSurface />
  </View>
);
const Menu = () => null;

const screensWithPicture = () =>
  ['Live', 'Player'].filter(name => {
    const holder = screen.queryByTestId(name, { includeHiddenElements: true });
    return holder && within(holder).UNSAFE_queryByType(VideoView);
  });

beforeEach(() => {
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Live" component={WithSurface} />
          <Stack.Screen name="Player" component={WithSurface} />
          <Stack.Screen name="Menu" component={Menu} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
});

test('the picture follows the focused screen, on one player whose source is never touched', () => {
  expect(screensWithPicture()).toEqual(['Live']);
  act(() => navigation.navigate('Player'));
  expect(screensWithPicture()).toEqual(['Player']);
  act(() => navigation.navigate('Menu'));
  expect(screensWithPicture()).toEqual(['Player']);
  act(() => navigation.goBack());
  act(() => navigation.goBack());
  expect(screensWithPicture()).toEqual(['Live']);
  expect(VideoPlayer.made.map(({ given }) => given)).toEqual([[]]);
});

test.each([
  ['live', 'playing', true],
  ['live', 'paused', false],
  ['radio', 'playing', false],
] as const)('leaving the app with %s %s starts picture-in-picture: %s', (kind, status, starts) => {
  act(() => {
    store.dispatch(playbackChanged({ ...IDLE_PLAYBACK, ref: null, kind, status }));
  });
  expect(screen.UNSAFE_getByType(VideoView).props.startsPictureInPictureAutomatically).toBe(starts);
});
