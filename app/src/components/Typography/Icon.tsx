import type { FC } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import { useMetrics } from '@themes/metrics';
import { useToneColor, type Tone } from './tone';

/** An icon file, imported as `lucide-static/icons/<name>.svg`. */
export type Glyph = FC<SvgProps>;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  /** A multiple of the usual size. */
  scale?: number;
  filled?: boolean;
}

export const Icon: FC<Props> = ({ glyph: Drawing, tone = 'text', scale = 1, filled = false }) => {
  const side = useMetrics().size(22, 34) * scale;
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Drawing
        viewBox="0 0 24 24"
        width={side}
        height={side}
        color={color}
        fill={filled ? color : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
};
