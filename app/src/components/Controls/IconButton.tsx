import type { FC } from 'react';
import { Focusable, type FocusableProps } from '@components/Focus/Focusable';
import { Icon, type Glyph } from '@components/Typography/Icon';
import { defineStyles } from '@themes/metrics';

interface Props extends Omit<FocusableProps, 'children'> {
  glyph: Glyph;
  glyphFilled?: boolean;
  scale?: number;
}

export const IconButton: FC<Props> = ({ glyph, glyphFilled, scale, style, ...rest }) => (
  <Focusable {...rest} style={[useStyles().button, style]}>
    <Icon glyph={glyph} filled={glyphFilled} scale={scale} />
  </Focusable>
);

const useStyles = defineStyles(({ size }) => ({
  button: {
    minWidth: size(48, 70),
    minHeight: size(48, 70),
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
