import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Panel } from '@components/Player/Panel';
import { Stage } from '@components/Player/Stage';
import type { PanelPage } from '@components/Player/types';
import { useFullScreen } from '@components/Player/useFullScreen';
import type { ScreenProps } from '@navigations/types';
import { useDownloadedSubtitles } from '@services/subtitles/useDownloadedSubtitles';
import { palette } from '@themes/palette';
import { Below } from './Below';
import { usePlayRoute } from './usePlayRoute';
import { useWatching } from './useWatching';

export const PlayerScreen: FC<ScreenProps<'Player'>> = props => {
  const { route, navigation } = props;
  const watching = useWatching(props);
  // First, because a new item resets what the subtitles then ask of the player.
  usePlayRoute(route.params, watching.shelf);
  const subtitles = useDownloadedSubtitles(watching.ref);
  const screen = useFullScreen();
  const { top, bottom } = useSafeAreaInsets();
  const [page, setPage] = useState<PanelPage | null>(null);
  const { full } = screen;

  useEffect(() => setPage(null), [watching.id]);
  useEffect(() => {
    // iOS would take a drag along the seek bar for its swipe back.
    navigation.setOptions({
      fullScreenGestureEnabled: false,
      autoHideHomeIndicator: full,
      navigationBarHidden: full,
    });
  }, [navigation, full]);

  return (
    <View style={styles.screen}>
      {full && <StatusBar hidden style="light" />}
      <View style={[styles.screen, !full && { paddingTop: top, paddingBottom: bottom }]}>
        <Stage
          watching={watching}
          subtitles={subtitles}
          screen={screen}
          panelOpen={page !== null}
          openPanel={setPage}
        />
        {!full && <Below watching={watching} covered={page !== null} />}
      </View>
      {page && (
        <Panel
          page={page}
          watching={watching}
          subtitles={subtitles}
          beside={full}
          onPage={setPage}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: palette.ground } });
