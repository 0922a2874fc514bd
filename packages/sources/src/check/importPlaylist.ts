import { createRedactor } from '../address/secrets';
import { SourceFailure } from '../failure';
import { PATIENCE } from '../limits';
import { createPlaylistReader, type PlaylistFacts } from '../m3u/playlistReader';
import type { Connection } from '../model/connection';
import type { ItemRow } from '../model/rows';
import { download, type Reply } from '../net/download';
import { isSuccess, refusalIn } from '../net/refusal';
import { parseReply } from '../xtream/json';
import { readLogin } from '../xtream/account';
import type { CheckContext } from './context';
import { totalOf } from './findings';
import { importList } from './importList';

const PLAYLIST_LINE = /^\s*#EXT(?:M3U|INF)/im;
const ADDRESS_LINE = /^[ \t]*[a-z]{3,6}:\/\//im;
const MEDIA_TYPE = /^(?:video|audio)\/(?!.*(?:mpegurl|m3u))/i;

/** Throws unless the reply opens like a playlist, or is blank. */
function judge({ session, findings }: CheckContext, reply: Reply): void {
  const { head, status } = reply;
  if (!reply.packing && PLAYLIST_LINE.test(head)) {
    return;
  }
  const login = readLogin(parseReply(head), session.network.clock.now());
  if (login && login.verdict !== 'ok') {
    findings.account = login.account;
    throw new SourceFailure(login.verdict);
  }
  const refusal = refusalIn(reply);
  if (refusal || !isSuccess(reply)) {
    const isGone = status === 404 || status === 410;
    throw refusal ?? new SourceFailure(isGone ? 'not_found' : 'malformed_playlist', status);
  }
  const isBinary = head.includes('\0');
  if (isBinary && !reply.packing && MEDIA_TYPE.test(reply.header('content-type') ?? '')) {
    throw new SourceFailure('single_stream');
  }
  if (
    head.trim() &&
    (reply.packing || isBinary || /^\s*[<{]/.test(head) || !ADDRESS_LINE.test(head))
  ) {
    throw new SourceFailure('malformed_playlist');
  }
}

/** Imports a playlist, with a header or without. It throws unless it was whole and had entries. */
export function importPlaylist(
  context: CheckContext,
  connection: Connection,
  url: string,
): Promise<PlaylistFacts> {
  const { session, findings } = context;
  return download(session, { url, patience: PATIENCE.firstAnswer, bulk: true }, async reply => {
    judge(context, reply);
    findings.mark({ address: 'passed', login: 'skipped', channels: 'running' });
    const reader = createPlaylistReader(reply.url, createRedactor(connection));
    const { facts } = reader;
    await importList(context, 'playlist', [], async intake => {
      let reported = 0;
      const add = (rows: ItemRow[]) => {
        const skipped = facts.skipped - reported;
        reported = facts.skipped;
        return intake.add(rows, skipped);
      };
      await reply.eachPiece(text => add(reader.push(text)));
      await add(reader.end());
      if (facts.endsAbruptly && !reply.hasStatedLength) {
        throw new SourceFailure('incomplete');
      }
    });
    if (!totalOf(findings.counts)) {
      // An error page can be a bare header, and then its status says more than "empty" does.
      const isBlank = facts.hasHeader || !reply.head.trim();
      throw refusalIn(reply) ?? new SourceFailure(isBlank ? 'empty' : 'malformed_playlist');
    }
    return facts;
  });
}
