const touch = { hasTouch: true, isMobile: true };

/** The screens that journeys run on, and the address that starts the app on each. */
export const DEVICES = {
  phone: { path: '/', screen: { viewport: { width: 390, height: 844 }, ...touch } },
  tablet: { path: '/', screen: { viewport: { width: 1180, height: 820 }, ...touch } },
  tv: {
    path: '/?tv=1',
    screen: { viewport: { width: 1920, height: 1080 }, hasTouch: false, isMobile: false },
  },
};

export type DeviceKind = keyof typeof DEVICES;
