import { codeFromPairingLink, createApiClient, pairingLink } from '.';

const clientAnswering = (status: number, body: unknown) => {
  const requests = [];
  const api = createApiClient(async request => {
    requests.push(request);
    return { status, body };
  });
  return { api, requests };
};

test('fields go to the path, the query or the body, and stay text there', async () => {
  const { api, requests } = clientAnswering(200, { results: [] });
  await api.answerCast({ id: 'a/b?', status: 'started' });
  await api.searchSubtitles({ q: 'a&lang=x', lang: undefined });
  expect(requests).toMatchObject([
    { method: 'POST', path: '/cast/a%2Fb%3F/ack', body: { status: 'started' } },
    { method: 'GET', path: '/subtitles?q=a%26lang%3Dx', body: undefined },
  ]);
});

test.each([
  [409, { code: 'device_limit', ticket: 't' }, { code: 'device_limit', details: { ticket: 't' } }],
  [401, '<html>Hotel Wi-Fi</html>', { code: 'server_error' }],
  [200, '<html>Hotel Wi-Fi</html>', { code: 'server_error' }],
])('%i with %j is a refusal', async (status, body, expected) => {
  await expect(clientAnswering(status, body).api.listDevices()).rejects.toMatchObject(expected);
});

test('a pairing link gives its code back, and another QR code gives none', () => {
  expect(pairingLink('ABCD2345')).toBe('iptvplayer://pair/ABCD2345');
  expect(codeFromPairingLink(pairingLink('ABCD2345', 'https://player.example'))).toBe('ABCD2345');
  expect(codeFromPairingLink('iptvplayer://pair/abcd2345?tv=1')).toBe('ABCD2345');
  expect(codeFromPairingLink('https://shop.example/ABCD2345')).toBeNull();
  expect(codeFromPairingLink('iptvplayer://pair/ABCD23456')).toBeNull();
});
