import OpenGlyph from 'lucide-static/icons/chevron-down.svg';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Focusable } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { Icon } from '@components/Typography/Icon';
import { useAppDispatch, useAppSelector } from '@hooks/redux';
import { ask } from '@services/dialog';
import { selectShownSource, selectSources } from '@services/store/sources/Selectors';
import { sourceChosen } from '@services/store/sources/Slices';
import { defineStyles } from '@themes/metrics';

/** Names the source being shown and offers the others. With only one, there is nothing to show. */
export const SourceSwitcher: FC = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sources = useAppSelector(selectSources);
  const shown = useAppSelector(selectShownSource);
  if (!shown || sources.length < 2) return null;

  const choose = async (): Promise<void> => {
    const id = await ask({
      title: t('sources.choose'),
      options: sources.map(source => ({ label: source.name, value: source.id })),
      current: shown.id,
    });
    if (id) dispatch(sourceChosen(id));
  };
  return (
    <Focusable
      label={t('sources.shown', { name: shown.name })}
      onPress={choose}
      style={styles.button}>
      <AppText variant="caption" numberOfLines={1} style={styles.name}>
        {shown.name}
      </AppText>
      <Icon glyph={OpenGlyph} tone="secondary" scale={0.75} />
    </Focusable>
  );
};

const useStyles = defineStyles(({ size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(4, 8),
    maxWidth: size(150, 340),
    minHeight: size(48, 60),
    paddingHorizontal: size(10, 25),
  },
  name: { flexShrink: 1 },
}));
