import ListGlyph from 'lucide-static/icons/list.svg';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '@components/Controls/IconButton';
import { Tab } from '@components/Controls/Tab';
import { ask } from '@services/dialog';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import type { CategoryProps } from './types';

/** A line of categories. One picked from the whole list moves to the front, where it shows. */
export const CategoryRail: FC<CategoryProps> = ({ options, selected, onSelect }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [picked, setPicked] = useState(selected);
  const inFront = (value: string | null): boolean => value === null || value === picked;

  const pick = async (): Promise<void> => {
    const id = await ask({ title: t('browse.categories'), options, current: selected });
    if (id === undefined) return;
    setPicked(id);
    onSelect(id);
  };
  return (
    <View style={styles.bar}>
      <FlatList
        key={picked}
        horizontal
        data={[
          ...options.filter(({ value }) => inFront(value)),
          ...options.filter(({ value }) => !inFront(value)),
        ]}
        keyExtractor={({ value }) => JSON.stringify(value)}
        renderItem={({ item: { label, value } }) => (
          <Tab label={label} selected={value === selected} onPress={() => onSelect(value)} />
        )}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      />
      <IconButton glyph={ListGlyph} label={t('browse.categories')} onPress={pick} />
    </View>
  );
};

const useStyles = defineStyles(({ gutter }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    paddingRight: 4,
  },
  rail: { paddingLeft: gutter - 10 },
}));
