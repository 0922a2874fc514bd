import type { DimensionValue } from 'react-native';
import type { Metrics } from '@themes/metrics';

export interface TimeRange {
  from: number;
  to: number;
}

export const channelCellWidth = ({ size, wide }: Metrics): number => size(wide ? 170 : 92, 360);

export const guideRowHeight = ({ line, size }: Metrics): number =>
  line('caption') + line('tiny') + size(32, 30);

/** How much of the window's width lies between two times. */
export const share = ({ from, to }: TimeRange, start: number, stop: number): DimensionValue =>
  `${((Math.min(stop, to) - Math.max(start, from)) / (to - from)) * 100}%`;
