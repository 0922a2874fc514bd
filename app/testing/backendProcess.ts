import { startServer } from '@iptv-player/server';
import {
  newDevice,
  signInByEmail,
  startIssuer,
  startMailbox,
  startPushService,
  visitIssuer,
  type Issuer,
} from '@iptv-player/server/testing';

const start = async () => {
  const [issuer, mailbox, push] = await Promise.all([
    startIssuer(),
    startMailbox(),
    startPushService(),
  ]);
  const { url } = await startServer({
    database: 'memory',
    ...issuer.options,
    mailer: mailbox.mailer,
    push: push.options,
  });
  return {
    url: async () => url,
    signInAs: async (person: Issuer['person']) => (issuer.person = person),
    /** Does the browser's part of a sign-in, and gives the link that it ends at. */
    browse: async (page: string) => (await visitIssuer(page)).headers.get('location'),
    appleCredential: async (nonce: string) => ({
      user: issuer.person.sub,
      identityToken: await issuer.idToken('apple', { ...issuer.person, nonce }),
      authorizationCode: issuer.codeFor({ ...issuer.person }),
    }),
    addDevice: async (email: string, kind: 'phone' | 'tv') => {
      const { token, device } = await signInByEmail(url, mailbox.codeFor, email, newDevice(kind));
      return { token, id: device.id };
    },
    pushes: async () => push.messages,
  };
};

export type BackendCalls = Awaited<ReturnType<typeof start>>;

const started = start();
process.on('message', async ([name, ...args]) => {
  process.send([await (await started)[name](...args)]);
});
process.on('disconnect', () => process.exit());
