import { useMemo, useState } from 'react';

export interface FirstFocus {
  preferred: boolean;
  onFocus(): void;
}

/** Props for a list's row that takes the focus once, and not each time it scrolls back in. */
export const useFirstFocus = (wanted: boolean): FirstFocus => {
  const [arrived, setArrived] = useState(false);
  const preferred = wanted && !arrived;
  return useMemo(() => ({ preferred, onFocus: () => setArrived(true) }), [preferred]);
};
