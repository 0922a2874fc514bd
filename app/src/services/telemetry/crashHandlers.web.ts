export const watchCrashes = (report: (error: unknown, fatal: boolean) => Promise<void>): void => {
  addEventListener('error', event => report(event.error, false));
  addEventListener('unhandledrejection', event => report(event.reason, false));
};
