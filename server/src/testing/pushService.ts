import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import type { PushOptions } from '../cast/push';
import { serveOnLoopback } from './loopback';

/** Stands in for Firebase Cloud Messaging. Give its `options` to `startServer` as `push`. */
export const startPushService = async () => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const messages: { token: string; data: object }[] = [];
  const { url, close } = await serveOnLoopback(async ({ url: asked, body, headers }) => {
    if (asked.pathname === '/token') {
      const assertion = new URLSearchParams(body).get('assertion') ?? '';
      await jwtVerify(assertion, publicKey, { issuer: options.client_email, audience: asked.href });
      return { access_token: 'access', expires_in: 3600 };
    }
    assert.equal(asked.pathname, '/v1/projects/player/messages:send');
    assert.equal(headers.authorization, 'Bearer access');
    messages.push(JSON.parse(body).message);
    return { name: `projects/player/messages/${messages.length}` };
  });
  const options: PushOptions = {
    project_id: 'player',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    token_uri: `${url}/token`,
    messagingUrl: url,
  };
  return { options, messages, close };
};
