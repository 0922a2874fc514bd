import type { AnalyticsEvent, CrashReport } from '@iptv-player/contract';

export interface Analytics {
  track(event: AnalyticsEvent): Promise<void>;
}

export interface CrashReporter {
  report(crash: CrashReport): Promise<void>;
}

export type TelemetryService = Analytics & CrashReporter;

export const noAnalytics: Analytics = { track: () => Promise.resolve() };
export const noCrashReporter: CrashReporter = { report: () => Promise.resolve() };
