export type NetworkFailure = 'offline' | 'unreachable' | 'tls' | 'timeout';

// Android names a Java class, iOS gives a sentence, Node a code, and a browser says nothing.
const SIGNS: [NetworkFailure, RegExp][] = [
  ['unreachable', /UnknownHostException|ENOTFOUND|EAI_AGAIN|ECONNREFUSED|CLEARTEXT/],
  [
    'tls',
    /javax\.net\.ssl|\bSSL\w*Exception|CertPath|ERR_(?:SSL|TLS|CERT)_|CERT_|_CERT\b|UNABLE_TO_VERIFY|EPROTO\b/,
  ],
  ['tls', /\b(?:TLS|SSL) (?:error|routines|connection)|secure connection|\bcertificate\b/],
  ['timeout', /SocketTimeoutException|ETIMEDOUT|UND_ERR_\w+_TIMEOUT|timed out/],
  ['offline', /appears to be offline|data connection is not currently allowed/],
];

function textOf(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null || depth > 3) {
    return String(error ?? '');
  }
  const { code, message, cause } = error as Record<string, unknown>;
  return [code, message, cause].map(part => textOf(part, depth + 1)).join(' ');
}

/** iOS translates its sentences, so whatever is not recognised is `unreachable`. */
export function classifyNetworkError(error: unknown, isOnline = true): NetworkFailure {
  if (!isOnline) {
    return 'offline';
  }
  const text = textOf(error);
  return SIGNS.find(([, sign]) => sign.test(text))?.[0] ?? 'unreachable';
}
