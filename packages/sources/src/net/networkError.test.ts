import { classifyNetworkError } from './networkError';

const android = text => new Error(`fetch failed: ${text}`);
const ios = text => android(`UnexpectedException: ${text} (at ExpoModulesCore/Promise.swift:56)`);
const node = code => new TypeError('fetch failed', { cause: { code } });

test.each([
  [
    android('java.net.UnknownHostException: Unable to resolve host "certificate.example"'),
    'unreachable',
  ],
  [android('java.net.ConnectException: Failed to connect to ssl.example'), 'unreachable'],
  [android('java.net.ProtocolException: Too many follow-up requests: 21'), 'unreachable'],
  [android('javax.net.ssl.SSLPeerUnverifiedException: Hostname not verified'), 'tls'],
  [android('java.net.SocketTimeoutException: timeout'), 'timeout'],
  [ios('A server with the specified hostname could not be found.'), 'unreachable'],
  [ios('A TLS error caused the secure connection to fail.'), 'tls'],
  [ios('The certificate for this server is invalid.'), 'tls'],
  [ios('The request timed out.'), 'timeout'],
  [ios('The Internet connection appears to be offline.'), 'offline'],
  [ios('Sunucuya bağlanılamadı.'), 'unreachable'],
  [new TypeError('Failed to fetch'), 'unreachable'],
  [node('ENOTFOUND'), 'unreachable'],
  [node('DEPTH_ZERO_SELF_SIGNED_CERT'), 'tls'],
  [node('CERT_HAS_EXPIRED'), 'tls'],
  [node('UND_ERR_CONNECT_TIMEOUT'), 'timeout'],
  [undefined, 'unreachable'],
])('%s is %s', (error, expected) => {
  expect(classifyNetworkError(error)).toBe(expected);
  expect(classifyNetworkError(error, false)).toBe('offline');
});
