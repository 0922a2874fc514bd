import type { Item, Shelf } from '@iptv-player/library';
import { useCallback, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardFrame, cardHeight, POSTER_RATIO } from '@components/Cards/Card';
import { ItemSummary } from '@components/Cards/ItemSummary';
import { PosterCard } from '@components/Cards/PosterCard';
import { ShelfList, type RenderItem } from '@components/Lists/ShelfList';
import { SourceGate } from '@components/Sources/SourceGate';
import { STRIP_CLOSED } from '@configs/menu';
import { useShelfChoice } from '@hooks/useShelfChoice';
import { categoryColumnWidth, ShelfLayout } from '@layouts/ShelfLayout';
import { isTv } from '@services/device';
import { defineStyles, useMetrics, type Metrics } from '@themes/metrics';

const gridPadding = (metrics: Metrics): number => metrics.size(16, 50) - cardFrame(metrics);

const PosterGrid: FC<{ shelf: Shelf }> = ({ shelf }) => {
  const styles = useStyles();
  const metrics = useMetrics();
  const { left, right } = useSafeAreaInsets();
  const [focused, setFocused] = useState<Item>();
  const taken = left + right + metrics.size(0, STRIP_CLOSED) + categoryColumnWidth(metrics);
  const room = metrics.width - taken - 2 * gridPadding(metrics);
  const columns = Math.max(2, Math.round(room / metrics.size(metrics.wide ? 150 : 120, 230)));
  const width = Math.floor(room / columns);
  const renderItem = useCallback<RenderItem>(
    item => <PosterCard item={item} width={width} onFocus={isTv ? setFocused : undefined} />,
    [width],
  );
  return (
    <>
      <View style={styles.summary}>{focused && <ItemSummary item={focused} plotLines={2} />}</View>
      <ShelfList
        shelf={shelf}
        columns={columns}
        rowHeight={cardHeight(metrics, width, POSTER_RATIO, 1)}
        rowStyle={styles.row}
        renderItem={renderItem}
      />
    </>
  );
};

interface Props {
  kind: 'movie' | 'series';
  title: string;
}

const Titles: FC<Props & { sourceId: string }> = ({ sourceId, kind, title }) => {
  const choice = useShelfChoice(sourceId, kind);
  return (
    <ShelfLayout title={title} choice={choice}>
      <PosterGrid key={choice.shelf.categoryId} shelf={choice.shelf} />
    </ShelfLayout>
  );
};

const TitlesScreen: FC<Props> = props => (
  <SourceGate title={props.title}>
    {sourceId => <Titles sourceId={sourceId} {...props} />}
  </SourceGate>
);

export const MoviesScreen: FC = () => (
  <TitlesScreen kind="movie" title={useTranslation().t('common.menu.Movies')} />
);

export const SeriesScreen: FC = () => (
  <TitlesScreen kind="series" title={useTranslation().t('common.menu.Series')} />
);

const useStyles = defineStyles(metrics => ({
  summary: {
    height: metrics.size(8, 250),
    paddingTop: metrics.size(0, 56),
    paddingHorizontal: metrics.size(16, 50),
  },
  row: { paddingHorizontal: gridPadding(metrics) },
}));
