import { isRefreshDue } from './refreshRules';

const MINUTE = 60_000;
const NOW = 1_800_000_000_000;

const checked = (minutesAgo: number, verdict: string, changes = {}) => ({
  updatedAt: 0,
  lastCheck: {
    at: NOW - minutesAgo * MINUTE,
    report: { verdict, guide: { found: true }, ...changes },
  },
});

test.each([
  ['never checked on this device', { updatedAt: 0, lastCheck: null }, true],
  ['checked 11 hours ago', checked(660, 'ok'), false],
  ['checked 13 hours ago', checked(780, 'ok'), true],
  ['renamed since its check', { ...checked(5, 'ok'), updatedAt: NOW - MINUTE }, false],
  ['edited since it failed', { ...checked(5, 'wrong_credentials'), updatedAt: NOW - MINUTE }, true],
  ['closed in the middle of its import', checked(1, 'ok', { guide: null }), true],
  ['saved while offline', checked(1, 'offline'), true],
  ['timed out just now', checked(5, 'timeout'), false],
  ['timed out a while ago', checked(20, 'timeout'), true],
  ['refused for its password', checked(300, 'wrong_credentials'), false],
  ['rate limited', checked(300, 'rate_limited'), false],
])('a source %s', (_, source, due) => expect(isRefreshDue(source, NOW, NOW)).toBe(due));

test('a source whose cache the system purged is due', () => {
  expect(isRefreshDue(checked(5, 'ok'), null, NOW)).toBe(true);
});
