/** A link in pieces, left as typed: providers put `#` and the like in a password unescaped. */
export interface Link {
  origin: string;
  /** `user:password` from before the host, still escaped. */
  userInfo: string | null;
  path: string;
  query: string;
}

const LINK = /^([a-z][a-z0-9+.-]*:\/\/)(?:([^/?]*)@)?([^/?#]*)([^?]*)(?:\?(.*))?$/i;

export function splitLink(address: string): Link | null {
  const parts = LINK.exec(address);
  return (
    parts && {
      origin: `${parts[1]}${parts[3]}`,
      userInfo: parts[2] ?? null,
      path: parts[4] ?? '',
      query: parts[5] ?? '',
    }
  );
}

export function unescapePart(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Splits at the first separator; the second half is empty when there is none. */
export function splitOnce(text: string, separator: string): [string, string] {
  const at = text.indexOf(separator);
  return at < 0 ? [text, ''] : [text.slice(0, at), text.slice(at + separator.length)];
}

/** The query's values as the server reads them, by lower-case name. */
export function queryValues(query: string): Map<string, string> {
  const values = new Map<string, string>();
  for (const pair of query.split('&')) {
    const [name, value] = splitOnce(pair, '=');
    if (value) {
      values.set(name.toLowerCase(), unescapePart(value.replace(/\+/g, ' ')));
    }
  }
  return values;
}

export const isWebAddress = (address: string): boolean => /^https?:\/\//i.test(address);

/** Null when the address makes no sense against that base. */
export function resolveAddress(address: string, base: string): string | null {
  try {
    return new URL(address, base).href;
  } catch {
    return null;
  }
}
