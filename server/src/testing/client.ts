import { randomUUID } from 'node:crypto';
import { createApiClient } from '@iptv-player/contract';
import type {
  ApiClient,
  DeviceIdentity,
  DeviceKind,
  Session,
  Transport,
} from '@iptv-player/contract';

export const fetchTransport =
  (url: string, token?: string): Transport =>
  async ({ method, path, body, bearer = token, bytes, signal }) => {
    const reply = await fetch(url + path, {
      method,
      signal,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
      },
    });
    const content = bytes && reply.ok ? new Uint8Array(await reply.arrayBuffer()) : reply.json();
    return { status: reply.status, body: await content };
  };

export const clientOf = (url: string, token?: string): ApiClient =>
  createApiClient(fetchTransport(url, token));

export const newDevice = (kind: DeviceKind = 'phone', name = `A ${kind}`): DeviceIdentity => ({
  id: randomUUID(),
  name,
  kind,
});

export const newEmail = (): string => `${randomUUID()}@example.com`;

export type SignedInDevice = Session & { api: ApiClient; device: DeviceIdentity; email: string };

/** Signs a device in by e-mail code, without an app. */
export const signInByEmail = async (
  url: string,
  codeFor: (email: string) => string | Promise<string>,
  email = newEmail(),
  device = newDevice(),
): Promise<SignedInDevice> => {
  const guest = clientOf(url);
  await guest.startEmail({ email, language: 'en' });
  const session = await guest.verifyEmail({ email, code: await codeFor(email), device });
  return { ...session, api: clientOf(url, session.token), device, email };
};
