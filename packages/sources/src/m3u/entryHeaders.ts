import { splitOnce, unescapePart } from '../address/link';

export type EntryHeaders = Record<string, string>;

const MOST_HEADERS = 24;
const HEADER_NAME = /^[a-z][a-z0-9-]{0,63}$/;
/** The player manages these itself, and the last few are player options rather than headers. */
const NOT_SENT =
  /^(?:host|connection|content-length|transfer-encoding|range|seekable|reconnect.*)$/;
/** A value can be an address with a query, so `&` separates only before a header's name. */
const NEXT_HEADER =
  /[&|](?=(?:![\w-]+|[A-Z][\w-]*|[a-z]+-[\w-]+|referr?er|origin|cookie|authorization|accept|seekable|reconnect\w*)=)/;

/** Returns the headers with one more, spelled one way and safe to send. */
export function withHeader(
  headers: EntryHeaders | null,
  typedName: string,
  typedValue: string,
): EntryHeaders | null {
  const name = typedName
    .trim()
    .toLowerCase()
    .replace(/^(?:!|http-)/, '')
    .replace('referrer', 'referer');
  const value = typedValue
    .trim()
    .replace(/^(["'])(.*)\1$/, '$2')
    .replace(/[^ -~]+/g, escapeForHeader);
  const isSendable = value && HEADER_NAME.test(name) && !NOT_SENT.test(name);
  if (!isSendable || Object.keys(headers ?? {}).length >= MOST_HEADERS) {
    return headers;
  }
  return { ...headers, [name.replace(/\b[a-z]/g, letter => letter.toUpperCase())]: value };
}

function escapeForHeader(text: string): string {
  try {
    return encodeURIComponent(text);
  } catch {
    return '';
  }
}

/** Adds a list such as `User-Agent=X&Referer=Y`. */
export const withHeaderList = (headers: EntryHeaders | null, list: string): EntryHeaders | null =>
  list.split(NEXT_HEADER, MOST_HEADERS).reduce((all, pair) => {
    const [name, value] = splitOnce(pair, '=');
    return withHeader(all, name, unescapePart(value));
  }, headers);

/** Adds a JSON object of headers, or the plain list that some write in its place. */
export function withHeaderObject(headers: EntryHeaders | null, text: string): EntryHeaders | null {
  try {
    return Object.entries(JSON.parse(text) as object)
      .slice(0, MOST_HEADERS)
      .reduce(
        (all, [name, value]) => (typeof value === 'string' ? withHeader(all, name, value) : all),
        headers,
      );
  } catch {
    return withHeaderList(headers, text);
  }
}
