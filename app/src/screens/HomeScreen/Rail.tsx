import type { Item } from '@iptv-player/library';
import { memo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { cardFrame } from '@components/Cards/Card';
import { PosterCard } from '@components/Cards/PosterCard';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { AppText } from '@components/Typography/AppText';
import { defineStyles, useMetrics } from '@themes/metrics';
import type { HomeRow } from './useHomeRows';
import { WideCard } from './WideCard';

interface Props {
  row: HomeRow;
  onFocus?(item: Item): void;
}

const CardRail: FC<Props> = ({ row: { title, shape, entries }, onFocus }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size, wide, width: screenWidth } = useMetrics();
  const width = shape === 'wide' ? size(wide ? 230 : 172, 377) : size(wide ? 150 : 116, 200);
  return (
    // Android scrolls the group that the D-pad enters into view, so the heading is inside it.
    <FocusGroup>
      <View role="group" aria-label={t(title)} style={styles.rail}>
        <AppText variant="subheading" role="heading" style={styles.heading}>
          {t(title)}
        </AppText>
        <FlatList
          horizontal
          data={entries}
          keyExtractor={({ key }) => key}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          renderItem={({ item: entry }) =>
            shape === 'wide' ? (
              <WideCard entry={entry} width={width} onFocus={onFocus} />
            ) : (
              <PosterCard item={entry.item ?? undefined} width={width} onFocus={onFocus} />
            )
          }
          initialNumToRender={Math.ceil(screenWidth / width)}
          windowSize={3}
          // The D-pad does not find a clipped card, and scrolls without moving.
          removeClippedSubviews={false}
          focusable={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      </View>
    </FocusGroup>
  );
};

export const Rail = memo(CardRail);

const useStyles = defineStyles(metrics => ({
  rail: { gap: metrics.size(4, 6), paddingBottom: metrics.size(20, 28) },
  heading: { paddingHorizontal: metrics.gutter },
  cards: { paddingHorizontal: metrics.gutter - cardFrame(metrics) },
}));
