import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Focusable } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { Icon } from '@components/Typography/Icon';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import type { MenuProps } from './types';

export const BottomBar: FC<MenuProps> = ({ items, selected, onSelect }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <View role="navigation" aria-label={t('common.menu.label')} style={styles.items}>
        {items.map(({ name, glyph }) => {
          const tone = name === selected ? 'text' : 'secondary';
          return (
            <Focusable
              key={name}
              label={t(`common.menu.${name}`)}
              aria-selected={name === selected}
              onPress={() => onSelect(name)}
              style={[styles.item, name === selected && styles.selected]}>
              <Icon glyph={glyph} tone={tone} />
              <AppText variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`common.menu.${name}`)}
              </AppText>
            </Focusable>
          );
        })}
      </View>
    </SafeAreaView>
  );
};

const useStyles = defineStyles(() => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline },
  items: { flexDirection: 'row', justifyContent: 'center' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    maxWidth: 110,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 2,
    borderColor: palette.clear,
  },
  selected: { borderColor: palette.text },
}));
