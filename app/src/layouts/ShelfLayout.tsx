import type { FC, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryColumn } from '@components/Categories/CategoryColumn';
import { CategoryRail } from '@components/Categories/CategoryRail';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { Screen } from '@components/Screen/Screen';
import { SourceSwitcher } from '@components/Sources/SourceSwitcher';
import { AppText } from '@components/Typography/AppText';
import type { ShelfChoice } from '@hooks/useShelfChoice';
import { categoryName } from '@services/catalogue/wording';
import { isTv } from '@services/device';
import { defineStyles, useMetrics, type Metrics } from '@themes/metrics';

export const categoryColumnWidth = ({ size, wide }: Metrics): number => (wide ? size(220, 340) : 0);

interface Props extends PropsWithChildren {
  title: string;
  choice: ShelfChoice;
  actions?: ReactNode;
  /** Given, it covers the menu. */
  onBack?: () => void;
}

/** Categories with their content: above it on a phone, beside it where there is room. */
export const ShelfLayout: FC<Props> = ({ title, choice, actions, onBack, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { wide } = useMetrics();
  const picker = {
    options: [
      { label: t('browse.all'), value: null },
      ...choice.categories.map(category => ({ label: categoryName(category), value: category.id })),
    ],
    selected: choice.shelf.categoryId,
    onSelect: choice.choose,
  };
  const switcher = !onBack && <SourceSwitcher />;

  if (isTv) {
    return (
      <View style={styles.panes}>
        <FocusGroup style={styles.side}>
          <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {switcher}
          <CategoryColumn {...picker} />
        </FocusGroup>
        <FocusGroup enter style={styles.content}>
          {children}
        </FocusGroup>
      </View>
    );
  }
  const controls = (
    <>
      {switcher}
      {actions}
    </>
  );
  return (
    <Screen inMenu={!onBack} title={title} onBack={onBack} actions={controls}>
      <View style={wide ? styles.panes : styles.content}>
        <View style={wide && styles.side}>
          {wide ? <CategoryColumn {...picker} /> : <CategoryRail {...picker} />}
        </View>
        <View style={styles.content}>{children}</View>
      </View>
    </Screen>
  );
};

const useStyles = defineStyles(metrics => {
  const { size } = metrics;
  return {
    panes: { flex: 1, flexDirection: 'row' },
    side: { width: categoryColumnWidth(metrics), paddingLeft: size(8, 34) },
    title: { marginTop: size(0, 50), marginBottom: size(0, 24), marginLeft: size(0, 25) },
    content: { flex: 1 },
  };
});
