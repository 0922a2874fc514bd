import { inspect } from 'node:util';
import { crashReportSchema } from '@iptv-player/contract';
import fc from 'fast-check';

import { filesHolding, launch } from '../../../testing/app';
import { discardPhone } from '../../../testing/phone';
import { serve, until } from '../../../testing/serve';
import { scrubCrash } from './scrub';

const telemetry = (): typeof import('.') => require('.');
const mockService = () => ({ track: jest.fn(async () => {}), report: jest.fn(async () => {}) });
const OPENED = { name: 'app_opened' } as const;
const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  delete process.env.EXPO_PUBLIC_API_URL;
  discardPhone();
});

test('acceptance 11: with analytics turned off, no event reaches the service', async () => {
  const { library } = await launch();
  const service = mockService();
  telemetry().startTelemetry(service);
  telemetry().track(OPENED);
  await until(() => service.track.mock.calls.length === 1);

  await library.preferences.change({ analyticsOn: false });
  telemetry().track({ name: 'search_made', results: 1 });
  telemetry().reportCrash(new Error());
  await until(() => service.report.mock.calls.length === 1);

  await library.preferences.change({ analyticsOn: true });
  telemetry().track({ name: 'search_made', results: 2 });
  await until(() => service.track.mock.calls.length > 1);
  expect(service.track.mock.calls).toEqual([[OPENED], [{ name: 'search_made', results: 2 }]]);
});

test('with crash reports off, none is made, and events still are', async () => {
  const { library } = await launch();
  const service = mockService();
  telemetry().startTelemetry(service);
  await library.preferences.change({ crashReportsOn: false });
  telemetry().reportCrash(new Error());
  telemetry().track(OPENED);
  await until(() => service.track.mock.calls.length === 1);
  expect(service.report).not.toHaveBeenCalled();
});

test("a guest's events stay on the device, and signing in sends only later ones", async () => {
  const bodies: string[] = [];
  const { url } = await serve((request, response) =>
    request.on('data', body => bodies.push(`${body}`)).on('end', () => response.end('{}')),
  );
  process.env.EXPO_PUBLIC_API_URL = url;
  await launch();
  telemetry().startTelemetry();
  telemetry().track({ ...OPENED, title: 'A private title' } as typeof OPENED);
  await until(async () => (await telemetry().loggedEvents()).length === 1);
  expect(filesHolding('A private title')).toEqual([]);

  await require('../backend').sessionToken.save('token');
  telemetry().track({ name: 'signed_in', method: 'email' });
  await until(() => bodies.length > 0);
  const { eventBatchSchema } = require('@iptv-player/contract');
  expect(bodies.map(body => eventBatchSchema.parse(JSON.parse(body)).events)).toEqual([
    [{ at: expect.any(Number), event: { name: 'signed_in', method: 'email' } }],
  ]);
});

test('a fatal error is written down before React Native ends the app', async () => {
  await launch();
  const loggedAtExit = new Promise(resolve =>
    ErrorUtils.setGlobalHandler(() => resolve(filesHolding('RangeError').length > 0)),
  );
  telemetry().startTelemetry();
  ErrorUtils.getGlobalHandler()(new RangeError('http://example.com/me/SECRET/1.ts'), true);
  expect(await loggedAtExit).toBe(true);
  expect((await telemetry().loggedEvents())[0]!.event).toMatchObject({
    name: 'crash',
    fatal: true,
  });
  expect(filesHolding('SECRET')).toEqual([]);
});

test("in a release, the system's log gets a crash's place but not its message", async () => {
  await launch();
  const printed = new Promise<Error>(resolve => ErrorUtils.setGlobalHandler(resolve));
  telemetry().startTelemetry();
  Object.assign(globalThis, { __DEV__: false });
  const error = new TypeError('SECRET');
  ErrorUtils.getGlobalHandler()(error, true);
  Object.assign(globalThis, { __DEV__: true });
  expect(inspect(await printed)).not.toContain('SECRET');
  expect((await printed).stack).toContain(`bundle:${scrubCrash(error, true).frames[0]!.line}:`);
});

test("a report keeps Hermes's frames, and neither message nor file", () => {
  const error = new TypeError('bad line\n    at SECRET (SECRET:1:2)');
  error.stack = [
    `TypeError: ${error.message}`,
    '    at readRow (address at index.android.bundle:1:88211)',
    '    at map (native)',
    '    at http://example.com/index.js?SECRET:40:7',
  ].join('\n');
  expect(scrubCrash(error, false)).toEqual({
    name: 'crash',
    errorType: 'TypeError',
    fatal: false,
    frames: [
      { method: 'readRow', line: 1, column: 88211 },
      { method: '', line: 40, column: 7 },
    ],
  });
});

test('whatever is thrown, the report is valid and holds none of it', () => {
  const pieces = fc.constantFrom('SECRET', '\n', '    at ', ' (', ':1:2', ')', 'Error: ', '$&');
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 14 }), parts => {
      const text = parts.join('');
      const thrown = [
        text,
        { stack: text },
        new Error(text),
        Object.assign(new Error(), { name: text }),
      ];
      const reports = thrown.map(value => crashReportSchema.parse(scrubCrash(value, false)));
      expect(JSON.stringify(reports)).not.toContain('SECRET');
    }),
    { seed: 5, numRuns: 300 },
  );
});
