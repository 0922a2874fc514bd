import {
  CHECK_STEPS,
  checkMessages,
  describeCounts,
  describeReport,
  type CheckProgress,
  type CheckReport,
  type ReportDescription,
  type Translate,
} from '@iptv-player/sources';
import { createInstance } from 'i18next';

export const LANGUAGE = 'en';

const i18n = createInstance();
void i18n.init({
  lng: LANGUAGE,
  resources: { [LANGUAGE]: { check: checkMessages[LANGUAGE] } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
const translate: Translate = (key, values) => i18n.t(key, values);

export const describe = (report: CheckReport): ReportDescription =>
  describeReport(report, translate, { platform: 'node', language: LANGUAGE });

export function describeProgress({ steps, counts }: CheckProgress): string {
  const running = CHECK_STEPS.find(step => steps[step] === 'running');
  const step = running ? translate(`check:step.${running}`, {}) : 'Checking';
  return `${step}… ${describeCounts(counts, translate, LANGUAGE)}`;
}
