import type { Item } from '@iptv-player/library';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@components/Picture/Picture';
import { useOpenItem } from '@hooks/useOpenItem';
import { showItemMenu } from '@services/catalogue/itemMenu';
import { Card, POSTER_RATIO } from './Card';

interface Props {
  item: Item | undefined;
  width: number;
  onFocus?(item: Item): void;
}

export const PosterCard: FC<Props> = ({ item, width, onFocus }) => {
  const { t } = useTranslation();
  const open = useOpenItem();
  return (
    <Card
      label={item?.name ?? t('common.loading')}
      width={width}
      ratio={POSTER_RATIO}
      picture={item && <Picture item={item} style={styles.fill} />}
      onFocus={() => item && onFocus?.(item)}
      onPress={() => item && open(item)}
      onLongPress={() => item && showItemMenu(item)}
    />
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
