import { SourceFailure } from '../failure';
import type { Verdict } from '../model/report';
import type { Reply } from './download';

type Refusal = Exclude<Verdict, 'ok'>;

const BY_STATUS: Record<number, Refusal> = {
  401: 'wrong_credentials',
  403: 'blocked',
  429: 'rate_limited',
  454: 'blocked',
  513: 'wrong_credentials',
  884: 'blocked',
};

const FIREWALL_PAGE =
  /_cf_chl|cf-chl|cf-browser-verification|<title>\s*(?:Just a moment|Attention Required|DDoS-Guard)|Checking your browser|Sucuri WebSite Firewall|Incapsula incident/i;

export const isFirewallPage = (text: string): boolean =>
  text.trimStart().startsWith('<') && FIREWALL_PAGE.test(text);

/** Null for a status whose meaning depends on what was asked for, such as 404. */
export const verdictOfStatus = (status: number): Refusal | null =>
  BY_STATUS[status] ?? (status >= 500 && status < 600 ? 'server_error' : null);

export const isSuccess = ({ status }: Reply): boolean => status >= 200 && status < 300;

/** Why a reply that is not what was asked for was sent, or null when nothing in it says. */
export function refusalIn(reply: Reply): SourceFailure | null {
  const isChallenge = reply.header('cf-mitigated') === 'challenge' || isFirewallPage(reply.head);
  const verdict = isChallenge ? 'blocked' : verdictOfStatus(reply.status);
  if (verdict) {
    return new SourceFailure(verdict, reply.status);
  }
  return isSuccess(reply) ? reply.headFailure : null;
}
