import { createInstance } from 'i18next';
import { VERDICTS, WARNINGS } from '../model/report';
import { checkMessages, describeReport } from './describeReport';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: { en: { check: checkMessages.en }, tr: { check: checkMessages.tr } },
  interpolation: { escapeValue: false },
});

const REPORT = {
  verdict: 'ok',
  httpStatus: null,
  warnings: [],
  counts: { live: 312, movie: 1204, series: 88, radio: 0 },
  skippedRows: 1,
  unplayableRows: 2500,
  account: { expiresAt: Date.UTC(2127, 11, 1) },
  guide: { found: true, channels: 280, problem: null },
};
const NOTHING = { live: 0, movie: 0, series: 0, radio: 0 };
const say = (changes, language = 'en', platform = 'android') =>
  describeReport({ ...REPORT, ...changes }, i18n.getFixedT(language), { language, platform });

test('success lists what was found', () => {
  expect(say({}).message).toBe(
    'Found 312 live channels, 1,204 movies, 88 series; account expires 2127-12-01; guide for 280 of 312 channels',
  );
  expect(say({}, 'tr').message).toMatch(/^312 canlı kanal, 1\.204 film, 88 dizi bulundu; /);
  expect(say({ counts: { ...NOTHING, live: 1 }, account: null, guide: null }).message).toBe(
    'Found 1 live channel',
  );
});

test.each(['en', 'tr'])('every verdict and warning has its own sentence in %s', language => {
  const advice = [
    ...VERDICTS.map(verdict => say({ verdict, counts: NOTHING }, language)),
    ...say({ warnings: WARNINGS }, language).warnings,
  ];
  const sentences = advice.flatMap(({ message, nextStep }) => [message, nextStep]);
  expect(new Set(sentences).size).toBe(2 * (VERDICTS.length + WARNINGS.length));
  expect(sentences.filter(text => /\{\{|\.message|\.nextStep/.test(text))).toEqual([]);
});

test('failures name their cause', () => {
  expect(say({ verdict: 'wrong_credentials', httpStatus: 401 }).message).toBe(
    'Wrong username or password',
  );
  expect(say({ verdict: 'blocked', httpStatus: 454 }).message).toContain('HTTP 454');
  expect(say({ verdict: 'expired', account: { expiresAt: 1e12 } }).message).toContain('2001-09-09');
  expect(say({ verdict: 'malformed_playlist' }).nextStep).toContain('Save anyway');
  expect(say({ verdict: 'unreachable' }, 'en', 'web').nextStep).toContain('CORS');
  expect(say({ verdict: 'unreachable' }).nextStep).not.toContain('CORS');
  expect(say({ warnings: ['no_guide'], guide: { problem: 'xz' } }).warnings).toEqual([
    { code: 'no_guide', message: 'No guide data', nextStep: expect.stringContaining('xz') },
  ]);
});
