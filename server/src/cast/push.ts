import { createPrivateKey } from 'node:crypto';
import { CAST_WAIT_MS } from '@iptv-player/contract';
import { SignJWT } from 'jose';
import { post } from '../http/outbound';

/** A Firebase service account, in the words of its JSON file. */
export interface PushOptions {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
  messagingUrl?: string;
}

/** Prompts a TV to poll. The message says nothing of what is to be played. */
export type Push = (deviceToken: string) => Promise<void>;

const MESSAGING_URL = 'https://fcm.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export const firebasePush = (account: PushOptions): Push => {
  const key = createPrivateKey(account.private_key);
  const base = account.messagingUrl ?? MESSAGING_URL;
  let access = { token: '', renewAt: 0 };

  const accessToken = async (): Promise<string> => {
    if (Date.now() >= access.renewAt) {
      const claims = { iss: account.client_email, aud: account.token_uri, scope: SCOPE };
      const assertion = await new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(key);
      const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
      const reply = await post(account.token_uri, new URLSearchParams({ grant_type, assertion }));
      const granted = (await reply.json()) as { access_token: string; expires_in: number };
      access = { token: granted.access_token, renewAt: Date.now() + granted.expires_in * 500 };
    }
    return access.token;
  };

  return async token => {
    const android = { priority: 'HIGH', ttl: `${CAST_WAIT_MS / 1000}s` };
    await post(
      `${base}/v1/projects/${account.project_id}/messages:send`,
      JSON.stringify({ message: { token, data: { type: 'cast' }, android } }),
      { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
    );
  };
};
