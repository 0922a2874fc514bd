import type { Item, Shelf } from '@iptv-player/library';
import { memo, useEffect, useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { EmptyShelfView } from '@components/Sources/EmptyShelfView';
import { FailureView, LoadingView } from '@components/Status/StateViews';
import { useLibraryQuery } from '@hooks/useLibraryQuery';
import { openShelf, type ShelfPager } from '@services/catalogue/shelfPager';
import { reportCrash } from '@services/telemetry';
import { FixedList } from './FixedList';

/** The item is undefined for a moment. Its place must still take focus, or the D-pad would stall. */
export type RenderItem = (item: Item | undefined, index: number) => ReactElement;

interface CellProps {
  pager: ShelfPager;
  index: number;
  renderItem: RenderItem;
}

const PagedCell: FC<CellProps> = ({ pager, index, renderItem }) => {
  const [loaded, setLoaded] = useState<Item>();
  useEffect(() => {
    let wanted = true;
    pager.load(index).then(item => wanted && setLoaded(item), reportCrash);
    return () => {
      wanted = false;
    };
  }, [pager, index]);
  return renderItem(pager.peek(index) ?? loaded, index);
};
const Cell = memo(PagedCell);

interface Props {
  shelf: Shelf;
  rowHeight: number;
  columns?: number;
  /** Keep it stable, or every row redraws as the list scrolls. */
  renderItem: RenderItem;
  /** Scrolls this item into view. */
  revealKey?: string | null;
  rowStyle?: StyleProp<ViewStyle>;
}

/** A category of any size, paged from the database. */
export const ShelfList: FC<Props> = ({
  shelf,
  rowHeight,
  columns = 1,
  renderItem,
  revealKey,
  rowStyle,
}) => {
  const {
    data: pager,
    failed,
    retry,
  } = useLibraryQuery(shelf, ['catalogue'], ({ catalogue }) => openShelf(catalogue, shelf));
  const revealed = useLibraryQuery([shelf, revealKey], [], async ({ catalogue }) =>
    revealKey ? catalogue.indexOf(shelf, revealKey) : null,
  ).data;

  if (failed) return <FailureView onRetry={retry} />;
  if (!pager) return <LoadingView />;
  if (pager.size === 0) return <EmptyShelfView sourceId={shelf.sourceId} kind={shelf.kind} />;
  return (
    <FixedList
      count={Math.ceil(pager.size / columns)}
      rowHeight={rowHeight}
      revealIndex={typeof revealed === 'number' ? Math.floor(revealed / columns) : null}
      renderRow={row => (
        <View style={[styles.row, rowStyle]}>
          {Array.from({ length: columns }, (_, column) => row * columns + column)
            .filter(index => index < pager.size)
            .map(index => (
              <Cell key={index} pager={pager} index={index} renderItem={renderItem} />
            ))}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
