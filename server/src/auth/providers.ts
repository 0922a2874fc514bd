import { createPrivateKey } from 'node:crypto';
import { ApiError, emailRule } from '@iptv-player/contract';
import type { IdentityProvider } from '@iptv-player/contract';
import { SignJWT } from 'jose';
import type { Context } from '../context';
import { post } from '../http/outbound';
import { idTokenReader } from './idToken';

export interface ProviderEndpoints {
  issuers: string[];
  authorize: string;
  token: string;
  keys: string;
  revoke: string;
}

export interface GoogleOptions {
  /** A "Web application" client. */
  clientId: string;
  clientSecret: string;
  endpoints?: ProviderEndpoints;
}

export interface AppleOptions {
  /** The Services ID, which browsers sign in with. */
  clientId: string;
  /** The iOS app's, which the system sheet signs in with. */
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The text of the `.p8` file. */
  privateKey: string;
  endpoints?: ProviderEndpoints;
}

/** What Apple needs to be given back when the account is deleted. */
export interface Revocable {
  clientId: string;
  refreshToken: string;
}

export interface ProvenIdentity {
  provider: IdentityProvider;
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  revocable: Revocable | null;
}

export interface Provider {
  authorizeUrl(request: { redirect_uri: string; state: string; nonce: string }): string;
  verify(idToken: string): Promise<{ identity: ProvenIdentity; nonce: string; clientId: string }>;
  /** A code from a browser names its redirect address; one from the system sheet, its client. */
  exchange(
    code: string,
    from: { redirect_uri: string } | { client_id: string },
  ): Promise<{ idToken: string; revocable: Revocable | null }>;
  revoke(revocable: Revocable): Promise<void>;
}

const GOOGLE: ProviderEndpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
  revoke: 'https://oauth2.googleapis.com/revoke',
};

const APPLE: ProviderEndpoints = {
  issuers: ['https://appleid.apple.com'],
  authorize: 'https://appleid.apple.com/auth/authorize',
  token: 'https://appleid.apple.com/auth/token',
  keys: 'https://appleid.apple.com/auth/keys',
  revoke: 'https://appleid.apple.com/auth/revoke',
};

interface Dialect {
  provider: IdentityProvider;
  endpoints: ProviderEndpoints;
  /** The first is the one that browsers use. */
  clientIds: [string, ...string[]];
  authorizeParams: Record<string, string>;
  secretFor(clientId: string): Promise<string>;
}

const openIdProvider = (dialect: Dialect): Provider => {
  const { provider, endpoints, clientIds, authorizeParams, secretFor } = dialect;
  const readIdToken = idTokenReader(endpoints, clientIds);
  const postAs = async (clientId: string, url: string, form: object): Promise<Response> => {
    const client = { client_id: clientId, client_secret: await secretFor(clientId) };
    return post(url, new URLSearchParams({ ...form, ...client }));
  };
  return {
    authorizeUrl(request) {
      const params = { client_id: clientIds[0], response_type: 'code', ...authorizeParams };
      return `${endpoints.authorize}?${new URLSearchParams({ ...params, ...request })}`;
    },
    async verify(idToken) {
      const { sub, aud, nonce, ...claims } = await readIdToken(idToken);
      // Apple sends the flag as a string or a boolean.
      const verified = String(claims.email_verified) === 'true';
      const email = (verified && emailRule.safeParse(claims.email).data) || null;
      return { identity: { provider, subject: sub, email, revocable: null }, nonce, clientId: aud };
    },
    async exchange(code, from) {
      const clientId = 'client_id' in from ? from.client_id : clientIds[0];
      const form = { grant_type: 'authorization_code', code, ...from };
      const response = await postAs(clientId, endpoints.token, form);
      const tokens = (await response.json()) as { id_token: string; refresh_token?: string };
      const refreshToken = tokens.refresh_token;
      return {
        idToken: tokens.id_token,
        revocable: refreshToken ? { clientId, refreshToken } : null,
      };
    },
    async revoke({ clientId, refreshToken }) {
      const form = { token: refreshToken, token_type_hint: 'refresh_token' };
      await postAs(clientId, endpoints.revoke, form);
    },
  };
};

export const googleProvider = (options: GoogleOptions): Provider =>
  openIdProvider({
    provider: 'google',
    endpoints: options.endpoints ?? GOOGLE,
    clientIds: [options.clientId],
    authorizeParams: { scope: 'openid email', prompt: 'select_account' },
    secretFor: async () => options.clientSecret,
  });

export const appleProvider = (options: AppleOptions): Provider => {
  const key = createPrivateKey(options.privateKey);
  return openIdProvider({
    provider: 'apple',
    endpoints: options.endpoints ?? APPLE,
    clientIds: [options.clientId, options.bundleId],
    // Apple gives the e-mail address only to a callback that takes a form post.
    authorizeParams: { scope: 'email', response_mode: 'form_post' },
    secretFor: clientId =>
      new SignJWT({ iss: options.teamId, sub: clientId, aud: APPLE.issuers[0] })
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(key),
  });
};

export const providerNamed = ({ providers }: Context, name: IdentityProvider): Provider => {
  const provider = providers[name];
  if (!provider) {
    throw new ApiError('provider_not_set_up');
  }
  return provider;
};
