import { APP_SCHEME, ApiError } from '@iptv-player/contract';
import type { BrowserSignInError, IdentityProvider } from '@iptv-player/contract';
import type { Context } from '../context';
import { logFailure } from '../log';
import { issueGrant, takeGrant } from '../security/grants';
import type { BrowserGoal } from '../security/grants';
import { spendQuota } from '../security/quotas';
import { randomToken } from '../security/vault';
import { providerNamed } from './providers';
import type { ProvenIdentity } from './providers';

export const CALLBACK_PATH = '/auth/browser/callback';

export interface CallbackFields {
  state: string;
  code?: string;
  error?: string;
}

export type BrowserOutcome = ProvenIdentity | BrowserSignInError;

export const assertOwnReturnAddress = (context: Context, returnTo: string): void => {
  const url = URL.canParse(returnTo) ? new URL(returnTo) : null;
  if (url?.protocol !== `${APP_SCHEME}:` && !url?.href.startsWith(`${context.origin()}/`)) {
    throw new ApiError('invalid_input', { field: 'returnTo', problem: 'foreign_address' });
  }
};

/** Resolves to the provider's page that the browser should open. */
export const beginBrowserFlow = async (
  context: Context,
  provider: IdentityProvider,
  goal: BrowserGoal,
  ip: string,
): Promise<string> => {
  const { authorizeUrl } = providerNamed(context, provider);
  await spendQuota(context, 'signInStartsPerHourPerAddress', ip);
  const nonce = randomToken();
  const state = await issueGrant(context, 'browserState', { provider, nonce, goal });
  return authorizeUrl({ redirect_uri: context.origin() + CALLBACK_PATH, state, nonce });
};

export const endBrowserFlow = async (
  context: Context,
  { state, code, error }: CallbackFields,
): Promise<{ goal: BrowserGoal; outcome: BrowserOutcome }> => {
  const { provider, nonce, goal } = await takeGrant(context, 'browserState', state);
  if (!code) {
    const cancelled = error === 'access_denied' || error === 'user_cancelled_authorize';
    return { goal, outcome: cancelled ? 'cancelled' : 'failed' };
  }
  try {
    const { exchange, verify } = providerNamed(context, provider);
    const redirect_uri = context.origin() + CALLBACK_PATH;
    const { idToken, revocable } = await exchange(code, { redirect_uri });
    const proof = await verify(idToken);
    return { goal, outcome: proof.nonce === nonce ? { ...proof.identity, revocable } : 'failed' };
  } catch (failure) {
    logFailure(context.log, `${provider} sign-in`, failure);
    return { goal, outcome: 'failed' };
  }
};

/** The code in this address is worth nothing without the verifier that the app kept. */
export const returnAddress = async (
  context: Context,
  { challenge, returnTo }: Extract<BrowserGoal, { to: 'signIn' }>,
  outcome: BrowserOutcome,
): Promise<string> => {
  const url = new URL(returnTo);
  if (typeof outcome === 'string') {
    url.searchParams.set('error', outcome);
  } else {
    const code = await issueGrant(context, 'browserCode', { identity: outcome, challenge });
    url.searchParams.set('code', code);
  }
  return url.href;
};
