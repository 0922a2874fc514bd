import type { Episode, ItemRef } from '@iptv-player/library';
import { useEffect, useMemo, useState, type FC, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';
import { Tab } from '@components/Controls/Tab';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { FixedList } from '@components/Lists/FixedList';
import { useFirstFocus } from '@hooks/useFirstFocus';
import { useShow } from '@hooks/useShow';
import { defineStyles, useMetrics } from '@themes/metrics';
import { EpisodeRow, episodeRowHeight } from './EpisodeRow';

interface Props {
  show: ItemRef;
  playingKey?: string | null;
  /** On TV, the focus starts on the playing row. */
  focusPlaying?: boolean;
  onSelect(episode: Episode): void;
  /** Scrolls with the episodes, above the seasons. */
  header?: ReactElement;
}

/** Seasons and their episodes, opening at the one being watched. */
export const EpisodeList: FC<Props> = ({
  show,
  playingKey,
  focusPlaying = false,
  onSelect,
  header,
}) => {
  const firstFocus = useFirstFocus(focusPlaying);
  const styles = useStyles();
  const { t } = useTranslation();
  const rowHeight = episodeRowHeight(useMetrics());
  const { episodes, history, upNext } = useShow(show);
  const [chosenSeason, setChosenSeason] = useState<number>();
  useEffect(() => setChosenSeason(undefined), [playingKey]);

  const current = episodes.find(({ key }) => key === playingKey) ?? upNext?.episode;
  const season = chosenSeason ?? current?.season;
  const seasons = useMemo(() => [...new Set(episodes.map(each => each.season))], [episodes]);
  const shown = episodes.filter(each => each.season === season);

  const seasonTabs = (
    <FocusGroup>
      <ScrollView
        horizontal
        focusable={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.seasons}>
        {seasons.map(each => (
          <Tab
            key={each}
            label={
              each === 0 ? t('browse.detail.specials') : t('browse.detail.season', { season: each })
            }
            selected={each === season}
            entrance={each === season}
            onPress={() => setChosenSeason(each)}
          />
        ))}
      </ScrollView>
    </FocusGroup>
  );
  const renderEpisode = (episode: Episode | undefined): ReactElement | null =>
    episode ? (
      <EpisodeRow
        sourceId={show.sourceId}
        episode={episode}
        progress={history.find(({ episodeKey }) => episodeKey === episode.key)}
        playing={episode.key === playingKey}
        playingFocus={firstFocus}
        onPress={() => {
          setChosenSeason(episode.season);
          onSelect(episode);
        }}
      />
    ) : null;

  if (header) {
    return (
      <FlatList
        data={shown}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => renderEpisode(item)}
        ListHeaderComponent={
          <>
            {header}
            {seasonTabs}
          </>
        }
      />
    );
  }
  return (
    <>
      {seasonTabs}
      <FixedList
        key={season}
        count={shown.length}
        rowHeight={rowHeight}
        revealIndex={current && shown.includes(current) ? shown.indexOf(current) : null}
        renderRow={index => renderEpisode(shown[index])}
      />
    </>
  );
};

const useStyles = defineStyles(({ size }) => ({
  seasons: { paddingHorizontal: size(6, 0), paddingBottom: size(4, 16) },
}));
