import type { Item } from '@iptv-player/library';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ItemSummary } from '@components/Cards/ItemSummary';
import { Focusable } from '@components/Focus/Focusable';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { Artwork } from '@components/Picture/Artwork';
import { Screen } from '@components/Screen/Screen';
import { EmptyShelfView } from '@components/Sources/EmptyShelfView';
import { SourceGate } from '@components/Sources/SourceGate';
import { SourceSwitcher } from '@components/Sources/SourceSwitcher';
import { FailureView, LoadingView } from '@components/Status/StateViews';
import { AppText } from '@components/Typography/AppText';
import { useOpenItem } from '@hooks/useOpenItem';
import { isChannel } from '@services/catalogue/itemMenu';
import { isTv } from '@services/device';
import { defineStyles, useMetrics } from '@themes/metrics';
import { Rail } from './Rail';
import { useHomeRows, type HomeRow } from './useHomeRows';

/** On a phone that lies on its side, the featured title would push every row out of sight. */
const HERO_FROM_HEIGHT = 480;

const itemsOf = (rows: HomeRow[]): Item[] =>
  rows.flatMap(({ entries }) => entries.flatMap(({ item }) => item ?? []));

const TvHome: FC<{ rows: HomeRow[] }> = ({ rows }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [focused, setFocused] = useState<Item>();
  const previewed = focused ?? itemsOf(rows)[0];
  return (
    <>
      <View style={styles.preview}>
        <View style={styles.previewWords}>
          <View style={styles.previewTop}>
            <AppText variant="caption" tone="secondary" role="heading">
              {t('common.menu.Home')}
            </AppText>
            <SourceSwitcher />
          </View>
          {previewed && <ItemSummary item={previewed} plotLines={4} />}
        </View>
        {previewed && <Artwork item={previewed} style={styles.previewPicture} />}
      </View>
      <FocusGroup enter style={styles.fill}>
        <ScrollView focusable={false} showsVerticalScrollIndicator={false}>
          {rows.map(row => (
            <Rail key={row.title} row={row} onFocus={setFocused} />
          ))}
        </ScrollView>
      </FocusGroup>
    </>
  );
};

const TouchHome: FC<{ rows: HomeRow[] }> = ({ rows }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { wide, height } = useMetrics();
  const open = useOpenItem();
  const items = itemsOf(rows);
  const featured = items.find(item => !isChannel(item)) ?? items[0];
  return (
    <ScrollView>
      {featured && height >= HERO_FROM_HEIGHT && (
        <Focusable
          label={t('browse.featured', { name: featured.name })}
          onPress={() => open(featured)}
          style={styles.hero}>
          <Artwork item={featured} style={styles.heroPicture} />
          <View style={styles.heroWords}>
            <ItemSummary item={featured} plotLines={wide ? 5 : 0} />
          </View>
        </Focusable>
      )}
      {rows.map(row => (
        <Rail key={row.title} row={row} />
      ))}
    </ScrollView>
  );
};

const Home: FC<{ sourceId: string; title: string }> = ({ sourceId, title }) => {
  const { data: rows, failed, retry } = useHomeRows(sourceId);
  if (isTv && rows?.length) return <TvHome rows={rows} />;
  return (
    <Screen inMenu title={title} actions={!(isTv && !rows) && <SourceSwitcher />}>
      {failed && <FailureView onRetry={retry} />}
      {!failed && !rows && <LoadingView />}
      {rows?.length === 0 && <EmptyShelfView sourceId={sourceId} kind="home" />}
      {!!rows?.length && <TouchHome rows={rows} />}
    </Screen>
  );
};

export const HomeScreen: FC = () => {
  const title = useTranslation().t('common.menu.Home');
  return (
    <SourceGate title={title}>{sourceId => <Home sourceId={sourceId} title={title} />}</SourceGate>
  );
};

const useStyles = defineStyles(({ size, gutter, wide }) => ({
  fill: { flex: 1 },
  preview: { height: size(0, 560), flexDirection: 'row', marginBottom: size(0, 30) },
  previewWords: { flex: 1, paddingTop: size(0, 110), paddingHorizontal: gutter, gap: size(0, 10) },
  previewTop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(0, 16),
    minHeight: size(0, 60),
  },
  previewPicture: { width: size(0, 975) },
  hero: {
    flexDirection: wide ? 'row-reverse' : 'column',
    gap: wide ? 32 : 12,
    marginHorizontal: gutter,
    marginTop: 4,
    marginBottom: 24,
  },
  heroPicture: wide ? { flex: 1.2, height: 280 } : { height: 210 },
  heroWords: wide ? { flex: 1, justifyContent: 'center' } : {},
}));
