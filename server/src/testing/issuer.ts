import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IdentityProvider } from '@iptv-player/contract';
import { SignJWT, jwtVerify } from 'jose';
import type { JWTPayload } from 'jose';
import type { AppleOptions, GoogleOptions } from '../auth/providers';
import { serveOnLoopback } from './loopback';

export interface Person {
  sub: string;
  email?: string;
  email_verified?: boolean | 'true' | 'false';
}

export const CLIENTS = {
  google: 'google-web-client',
  appleWeb: 'com.example.player.web',
  appleApp: 'com.example.player',
};
const GOOGLE_SECRET = 'google-client-secret';
const KEY_ID = 'issuer-key';

/**
 * Stands in for Google and Apple, with keys of its own. Spread its `options` into `startServer`.
 * Its sign-in page approves at once as `person`, and cancels when that is null.
 */
export const startIssuer = async () => {
  const signing = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Map<string, { claims: JWTPayload; redirectUri: string | null }>();

  const idToken = (provider: IdentityProvider, claims: JWTPayload, key = signing.privateKey) => {
    const aud = provider === 'google' ? CLIENTS.google : CLIENTS.appleApp;
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: `${url}/${provider}`, aud, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuedAt()
      .sign(key);
  };

  const codeFor = (claims: JWTPayload, redirectUri: string | null = null) => {
    const code = randomUUID();
    codes.set(code, { claims: { aud: CLIENTS.appleApp, ...claims }, redirectUri });
    return code;
  };

  const assertClient = async (provider: string, form: URLSearchParams) => {
    const secret = form.get('client_secret') ?? '';
    if (provider === 'google') {
      return assert.equal(secret, GOOGLE_SECRET);
    }
    const { protectedHeader } = await jwtVerify(secret, developer.publicKey, {
      issuer: 'TEAM',
      subject: form.get('client_id') ?? '',
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    });
    assert.equal(protectedHeader.kid, 'KEY');
  };

  const { url, close } = await serveOnLoopback(async ({ url: asked, body }, response) => {
    const [, provider, action] = asked.pathname.split('/') as [string, IdentityProvider, string];
    const form = new URLSearchParams(body);
    if (issuer.down) {
      return 503;
    }
    if (action === 'keys') {
      return { keys: [{ ...signing.publicKey.export({ format: 'jwk' }), kid: KEY_ID }] };
    }
    if (action === 'authorize') {
      const {
        client_id,
        redirect_uri = '',
        state = '',
        nonce,
        response_mode,
      } = Object.fromEntries(asked.searchParams);
      const fields: Record<string, string> = issuer.person
        ? { state, code: codeFor({ ...issuer.person, aud: client_id, nonce }, redirect_uri) }
        : { state, error: provider === 'google' ? 'access_denied' : 'user_cancelled_authorize' };
      if (response_mode === 'form_post') {
        const inputs = Object.entries(fields).map(([k, v]) => `<input name="${k}" value="${v}">`);
        response.writeHead(200, { 'content-type': 'text/html' });
        response.end(
          `<form method="post" action="${redirect_uri}">${inputs.join('')}</form><script>document.forms[0].submit()</script>`,
        );
      } else {
        response
          .writeHead(302, { location: `${redirect_uri}?${new URLSearchParams(fields)}` })
          .end();
      }
      return;
    }
    await assertClient(provider, form);
    if (action === 'revoke') {
      issuer.revoked.push(`${form.get('client_id')} ${form.get('token')}`);
      return 200;
    }
    const granted = codes.get(form.get('code') ?? '');
    codes.delete(form.get('code') ?? '');
    assert.ok(granted);
    assert.equal(form.get('grant_type'), 'authorization_code');
    assert.equal(form.get('client_id'), granted.claims.aud);
    assert.equal(form.get('redirect_uri'), granted.redirectUri);
    return {
      id_token: await idToken(provider, granted.claims),
      refresh_token: provider === 'apple' ? `refresh-${granted.claims.sub}` : undefined,
    };
  });

  const endpoints = (provider: IdentityProvider) => ({
    issuers: [`${url}/${provider}`],
    authorize: `${url}/${provider}/authorize`,
    token: `${url}/${provider}/token`,
    keys: `${url}/${provider}/keys`,
    revoke: `${url}/${provider}/revoke`,
  });
  const google: GoogleOptions = {
    clientId: CLIENTS.google,
    clientSecret: GOOGLE_SECRET,
    endpoints: endpoints('google'),
  };
  const apple: AppleOptions = {
    clientId: CLIENTS.appleWeb,
    bundleId: CLIENTS.appleApp,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: developer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    endpoints: endpoints('apple'),
  };

  const issuer = {
    url,
    options: { google, apple },
    person: { sub: 'viewer', email: 'viewer@example.com', email_verified: true } as Person | null,
    down: false,
    /** The client and refresh token of each revocation. */
    revoked: [] as string[],
    /** With `codeFor`, what Apple's system sheet gives. */
    idToken,
    codeFor,
    close,
  };
  return issuer;
};

export type Issuer = Awaited<ReturnType<typeof startIssuer>>;

/** Does a browser's part at the issuer's page, and resolves to our callback's reply. */
export const visitIssuer = async (authorizeUrl: string): Promise<Response> => {
  const page = await fetch(authorizeUrl, { redirect: 'manual' });
  const location = page.headers.get('location');
  if (location) {
    return fetch(location, { redirect: 'manual' });
  }
  const html = await page.text();
  const fields = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(match => match.slice(1));
  const body = new URLSearchParams(fields);
  return fetch(/action="([^"]+)"/.exec(html)![1]!, { method: 'POST', body, redirect: 'manual' });
};
