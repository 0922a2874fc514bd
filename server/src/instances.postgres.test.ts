import pg from 'pg';
import { startServer } from './startServer';
import { clientOf, newDevice, newEmail, signInByEmail, startMailbox } from './testing';
import {
  FILM,
  createStorage,
  outcome,
  progressRecord,
  times,
  runForTests,
} from './testing/harness';

const mailbox = runForTests(startMailbox);

// They start together, so they also race to migrate the empty database.
const cluster = runForTests(async () => {
  const storage = await createStorage();
  const { database, encryptionKey } = storage;
  const servers = await Promise.all(
    times(2, () => startServer({ database, encryptionKey, mailer: mailbox().mailer })),
  );
  const close = () => Promise.all(servers.map(server => server.close())).then(storage.close);
  return { servers, databaseUrl: storage.url, close };
});

const at = (index: number, token?: string) => clientOf(cluster().servers[index % 2].url, token);
const signIn = () => signInByEmail(cluster().servers[0].url, mailbox().codeFor);

test('the limits on codes and devices hold across instances', async () => {
  const email = newEmail();
  const sends = times(14, index => outcome(at(index).startEmail({ email, language: 'en' })));
  expect((await Promise.all(sends)).filter(code => code === 'ok')).toHaveLength(10);

  const codes = mailbox().messages.map(({ subject }) => subject.slice(-6));
  const outcomes = await Promise.all(
    codes.map((code, index) =>
      outcome(at(index).verifyEmail({ email, code, device: newDevice() })),
    ),
  );
  expect(outcomes.sort()).toEqual([...times(5, () => 'device_limit'), ...times(5, () => 'ok')]);
});

test('pairing, casting and removal work whichever instance is asked', async () => {
  const { token } = await signIn();
  const device = newDevice('tv');
  const pairing = await at(0).startPairing({ device });
  await at(1, token).confirmPairing(pairing);
  const { session } = await at(0).pollPairing(pairing, { bearer: pairing.secret });

  await at(0, session.token).pendingCast();
  const { id } = await at(1, token).sendCast({ ...FILM, toDeviceId: device.id });
  expect((await at(0, session.token).pendingCast()).command.id).toBe(id);
  await at(1, token).removeDevice(device);
  expect(await outcome(at(0, session.token).pendingCast())).toBe('device_removed');
});

test('writes at once through both instances all stand, and the latest of each wins', async () => {
  const { token } = await signIn();
  await Promise.all(
    times(40, index =>
      at(index, token).pushChanges({
        records: [progressRecord(`own ${index}`, 1, 1), progressRecord('shared', index, index)],
      }),
    ),
  );
  const { records } = await at(1, token).pullChanges({});
  expect(records).toHaveLength(41);
  expect(records).toContainEqual(progressRecord('shared', 39, 39));
});

test('both carry on after the database drops their connections', async () => {
  const { token } = await signIn();
  const admin = new pg.Client(cluster().databaseUrl);
  await admin.connect();
  await admin.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await admin.end();
  for (const index of [0, 1]) {
    expect((await at(index, token).listDevices()).devices).toHaveLength(1);
  }
});
