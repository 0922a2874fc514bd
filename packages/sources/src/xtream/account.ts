import { panelAddress } from '../address/panelAddress';
import { SourceFailure } from '../failure';
import { PATIENCE, SECOND } from '../limits';
import type { Account, PanelConnection } from '../model/connection';
import { download, type Reply } from '../net/download';
import { refusalIn } from '../net/refusal';
import type { Session } from '../net/session';
import { parseReply } from './json';
import { fieldsOf, isFields, numberOf, positiveOf, textOf, valuesOf } from './values';

/** Panels differ in which of these gives the account; most need none. */
const OTHER_ACTIONS = ['get_account_info', 'get_profile'];
/** Seconds past the year 9999 are a way of saying "never". */
const LAST_EXPIRY = 253_402_300_799;

export interface Login {
  verdict: 'ok' | 'wrong_credentials' | 'expired' | 'disabled';
  account: Account | null;
}

/** Null when the reply is not a panel's account. The login that it echoes is never kept. */
export function readLogin(reply: unknown, now: number): Login | null {
  if (!isFields(reply) || !('user_info' in reply)) {
    return null;
  }
  const user = fieldsOf(reply.user_info);
  const status = textOf(user.status).toLowerCase();
  const expiry = positiveOf(user.exp_date);
  const account: Account = {
    expiresAt: expiry && expiry <= LAST_EXPIRY ? Math.round(expiry * SECOND) : null,
    maxConnections: positiveOf(user.max_connections),
    activeConnections: numberOf(user.active_cons),
    outputFormats: valuesOf(user.allowed_output_formats)
      .map(format => textOf(format, 12).toLowerCase())
      .filter(Boolean),
  };
  if (status === 'banned' || status === 'disabled') {
    return { verdict: 'disabled', account };
  }
  const isRefused =
    user.auth === false || /^(?:0|false)$/i.test(textOf(user.auth)) || !Object.keys(user).length;
  if (isRefused && status !== 'expired') {
    return { verdict: 'wrong_credentials', account: null };
  }
  const hasExpired = status === 'expired' || (account.expiresAt ?? Infinity) <= now;
  return { verdict: hasExpired ? 'expired' : 'ok', account };
}

/** The failure for a reply that is not what was asked of a panel. */
export const panelRefusal = (reply: Reply): SourceFailure =>
  refusalIn(reply) ?? new SourceFailure('not_a_panel', reply.status);

/** Throws when a panel sent its refusal of the login in place of a list or details. */
export function checkStillLoggedIn(session: Session, reply: unknown): void {
  const verdict = readLogin(reply, session.network.clock.now())?.verdict ?? 'ok';
  if (verdict !== 'ok') {
    throw new SourceFailure(verdict);
  }
}

/** Resolves when a panel answered, whatever it said of the login. */
export async function logIn(session: Session, panel: PanelConnection): Promise<Login> {
  const ask = (action: string) =>
    download(
      session,
      { url: panelAddress(panel, 'player_api.php', { action }), patience: PATIENCE.firstAnswer },
      async reply => {
        const login = readLogin(parseReply(reply.head), session.network.clock.now());
        if (login) {
          return login;
        }
        throw panelRefusal(reply);
      },
    );

  try {
    return await ask('');
  } catch (error) {
    const mayNeedAction =
      error instanceof SourceFailure && error.verdict === 'not_a_panel' && error.httpStatus !== 404;
    for (const action of mayNeedAction ? OTHER_ACTIONS : []) {
      const login = await ask(action).catch(() => null);
      if (login) {
        return login;
      }
    }
    throw error;
  }
}
