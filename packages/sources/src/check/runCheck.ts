import { normaliseConnection, panelOf } from '../address/normalise';
import { panelAddress } from '../address/panelAddress';
import { abortError, asFailure, SourceFailure } from '../failure';
import type { Connection, PanelConnection, SourceOptions } from '../model/connection';
import type { Network } from '../model/ports';
import type { CheckProgress, CheckReport, Verdict } from '../model/report';
import type { CatalogueSink } from '../model/sink';
import { createSession } from '../net/session';
import { logIn, type Login } from '../xtream/account';
import type { CheckContext } from './context';
import { createFindings } from './findings';
import { importGuide } from './importGuide';
import { importPanel } from './importPanel';
import { importPlaylist } from './importPlaylist';

export interface CheckRequest {
  /** As typed or as stored. */
  connection: Connection;
  options: SourceOptions;
  /** The interface language, which chooses among a programme's titles. */
  language: string;
  /** Set for a source that the user saved although its playlist has no header. */
  acceptHeaderless?: boolean;
  /** Set when the source already has a catalogue, which a list without its categories must not replace. */
  hasCatalogue?: boolean;
  sink: CatalogueSink;
  network: Network;
  signal: AbortSignal;
  onProgress?: (progress: CheckProgress) => void;
  /** Told of an error that is no fault of the source, which the report calls `incomplete`. */
  onFault?: (error: unknown) => void;
}

const LOGIN_VERDICTS: Verdict[] = ['wrong_credentials', 'expired', 'disabled'];
/** A playlist failure that says only that there is none, so the panel's failure says more. */
const NO_PLAYLIST: Verdict[] = ['not_found', 'malformed_playlist', 'empty'];

async function checkPlaylist(
  context: CheckContext,
  request: CheckRequest,
  connection: Connection,
): Promise<void> {
  const { findings } = context;
  const url =
    connection.type === 'm3u'
      ? connection.playlistUrl
      : panelAddress(connection, 'get.php', { type: 'm3u_plus', output: 'ts' });
  const { hasHeader, guideUrls } = await importPlaylist(context, connection, url);
  findings.type = 'm3u';
  findings.hasSucceeded = hasHeader || Boolean(request.acceptHeaderless);
  findings.mark({
    channels: findings.hasSucceeded ? 'passed' : 'failed',
    movies: findings.counts.movie ? 'passed' : 'skipped',
    series: findings.counts.series ? 'passed' : 'skipped',
  });
  // Without a header too, so that "Save anyway" needs no second download.
  const typedGuide = connection.type === 'm3u' && connection.guideUrl;
  await importGuide(context, typedGuide ? [typedGuide] : guideUrls, request.language);
}

async function checkPanel(
  context: CheckContext,
  request: CheckRequest,
  panel: PanelConnection,
  login: Login,
  typedGuide: string | null,
): Promise<void> {
  context.findings.type = 'xtream';
  context.findings.account = login.account;
  if (login.verdict !== 'ok') {
    throw new SourceFailure(login.verdict);
  }
  context.findings.mark({ address: 'passed', login: 'passed' });
  await importPanel(context, panel, request.hasCatalogue ?? false);
  const guides = new Set([typedGuide ?? [], panelAddress(panel, 'xmltv.php')].flat());
  await importGuide(context, [...guides], request.language);
}

async function checkSource(context: CheckContext, request: CheckRequest): Promise<void> {
  const connection = normaliseConnection(request.connection);
  if (!connection) {
    throw new SourceFailure('invalid_address');
  }
  const panel = panelOf(connection);
  if (!panel) {
    return checkPlaylist(context, request, connection);
  }
  const answer = await logIn(context.session, panel).catch(context.failureOf);
  if (!(answer instanceof SourceFailure)) {
    const typedGuide = connection.type === 'm3u' ? connection.guideUrl : null;
    return checkPanel(context, request, panel, answer, typedGuide);
  }
  // The form splits a pasted playlist link into a panel's fields, so those get this try too.
  if (connection.type === 'xtream' && answer.verdict !== 'not_a_panel') {
    throw answer;
  }
  try {
    await checkPlaylist(context, request, connection);
  } catch (error) {
    const failure = context.failureOf(error);
    const wantsPlaylist = connection.type === 'm3u' && /\/get\.php/i.test(connection.playlistUrl);
    const saysMore = answer.verdict !== 'not_a_panel' && NO_PLAYLIST.includes(failure.verdict);
    throw wantsPlaylist && !saysMore ? failure : answer;
  }
}

/** Checks a source and hands what it finds to the sink. It rejects only when cancelled. */
export async function runCheck(request: CheckRequest): Promise<CheckReport> {
  const { signal, sink } = request;
  const session = createSession(request.network, request.options, signal);
  const findings = createFindings(session, request.connection.type, request.onProgress);
  const failureOf = (error: unknown): SourceFailure => {
    if (signal.aborted) {
      throw abortError();
    }
    const failure = asFailure(error);
    if (!failure) {
      request.onFault?.(error);
    }
    return failure ?? new SourceFailure('incomplete');
  };

  findings.mark({ address: 'running' });
  const failure = await checkSource({ session, sink, findings, failureOf }, request).then(
    () => (findings.hasSucceeded ? null : new SourceFailure('malformed_playlist')),
    failureOf,
  );
  if (signal.aborted) {
    throw abortError();
  }
  if (failure && LOGIN_VERDICTS.includes(failure.verdict)) {
    findings.mark({ address: 'passed', login: 'failed' });
  }
  return findings.conclude(failure);
}
