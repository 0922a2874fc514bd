import type { FC } from 'react';
import { View } from 'react-native';
import { Focusable, type FocusableProps } from '@components/Focus/Focusable';
import { AppText } from '@components/Typography/AppText';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

interface Props extends Omit<FocusableProps, 'children'> {
  selected: boolean;
}

/** One of a line of choices, underlined when selected. */
export const Tab: FC<Props> = ({ selected, style, ...rest }) => {
  const styles = useStyles();
  return (
    <Focusable aria-selected={selected} {...rest} style={[styles.tab, style]}>
      {focused => (
        <View style={[styles.underline, selected && (focused ? styles.onLight : styles.selected)]}>
          <AppText tone={selected ? 'text' : 'secondary'} strong={selected} numberOfLines={1}>
            {rest.label}
          </AppText>
        </View>
      )}
    </Focusable>
  );
};

const useStyles = defineStyles(({ size }) => ({
  tab: {
    minWidth: 48,
    maxWidth: size(280, 520),
    minHeight: size(48, 64),
    paddingHorizontal: size(10, 22),
    justifyContent: 'center',
  },
  underline: {
    paddingVertical: size(4, 4),
    borderBottomWidth: size(2, 3),
    borderColor: palette.clear,
  },
  selected: { borderColor: palette.text },
  onLight: { borderColor: palette.onLight },
}));
