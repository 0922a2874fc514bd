const TABLET_SHORT_SIDE = 600;

export const isTv: boolean = new URLSearchParams(location.search).get('tv') === '1';

export const hasTabletScreen = (): boolean =>
  Math.min(screen.width, screen.height) >= TABLET_SHORT_SIDE;

export const hardwareName = (): string => (isTv ? 'Web TV' : 'Web');
