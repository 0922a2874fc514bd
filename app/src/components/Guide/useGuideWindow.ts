import type { Programme } from '@iptv-player/library';
import { useState } from 'react';
import { GUIDE_SPAN_MS, SLOT_MS, slotAt } from '@configs/guide';
import { useNow } from '@hooks/useNow';

export interface GuideWindow {
  from: number;
  to: number;
  atStart: boolean;
  atEnd: boolean;
  /** Moves by whole windows. */
  page(steps: number): void;
  reset(): void;
  /** Shifts so that the programme beyond this one, in the D-pad's direction, is in view. */
  lookBeyond(programme: Programme, direction: 1 | -1): void;
}

/** The stretch of time that the grid shows. Until it is moved, it follows the clock. */
export const useGuideWindow = (slots: number): GuideWindow => {
  const first = slotAt(useNow());
  const span = slots * SLOT_MS;
  const last = first + GUIDE_SPAN_MS - span;
  const [wanted, setWanted] = useState(0);
  const from = Math.min(last, Math.max(first, wanted));
  return {
    from,
    to: from + span,
    atStart: from === first,
    atEnd: from === last,
    page: steps => setWanted(from + steps * span),
    reset: () => setWanted(0),
    lookBeyond: ({ start, stop }, direction) => {
      if (direction > 0 && stop >= from + span) setWanted(slotAt(stop) + SLOT_MS - span);
      if (direction < 0 && start <= from) setWanted(slotAt(start - 1));
    },
  };
};
