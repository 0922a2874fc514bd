import {
  describeReport,
  type CheckReport,
  type ReportDescription,
  type Translate,
} from '@iptv-player/sources';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { currentLanguage } from '.';

/** The check's wording is shared with the command, so its keys are not among the app's types. */
export const translateCheck: Translate = (key, values) =>
  (i18next.t as unknown as Translate)(key, values);

export const wordReport = (report: CheckReport): ReportDescription =>
  describeReport(report, translateCheck, {
    language: currentLanguage(),
    platform: Platform.OS === 'web' ? 'web' : undefined,
  });
