import DeleteGlyph from 'lucide-static/icons/delete.svg';
import SpaceGlyph from 'lucide-static/icons/space.svg';
import ClearGlyph from 'lucide-static/icons/x.svg';
import type { Dispatch, FC, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/Controls/IconButton';
import { Focusable } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

// Search ignores accents, so these also find Turkish names. The field above takes any other script.
const KEYS = 'abcdefghijklmnopqrstuvwxyz1234567890'.split('');

export const Keyboard: FC<{ onChange: Dispatch<SetStateAction<string>> }> = ({ onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.keys}>
      {KEYS.map(key => (
        <Focusable
          key={key}
          label={key}
          preferred={key === 'a'}
          onPress={() => onChange(text => text + key)}
          style={styles.key}>
          <AppText variant="subheading">{key}</AppText>
        </Focusable>
      ))}
      <IconButton
        glyph={SpaceGlyph}
        label={t('browse.search.space')}
        onPress={() => onChange(text => `${text} `)}
        style={[styles.key, styles.wide]}
      />
      <IconButton
        glyph={DeleteGlyph}
        label={t('browse.search.backspace')}
        onPress={() => onChange(text => Array.from(text).slice(0, -1).join(''))}
        style={[styles.key, styles.wide]}
      />
      <IconButton
        glyph={ClearGlyph}
        label={t('browse.search.clear')}
        onPress={() => onChange('')}
        style={[styles.key, styles.wide]}
      />
    </View>
  );
};

const useStyles = defineStyles(({ size }) => {
  const [key, gap] = [size(0, 80), size(0, 6)];
  return {
    keys: { width: 6 * key + 5 * gap, flexDirection: 'row', flexWrap: 'wrap', gap },
    key: {
      width: key,
      height: key,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.panel,
    },
    wide: { width: 2 * key + gap },
  };
});
