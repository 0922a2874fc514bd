import { codeFromPairingLink, pairingLink } from '@iptv-player/contract';
import { Linking } from 'react-native';
import appConfig from '../../../app.config';
import { LINK_BASE, watchLinks } from './links';

test("the TV's link has the scheme that the app registers", () => {
  expect(new URL(pairingLink('ABCD2345', LINK_BASE)).protocol).toBe(`${appConfig().scheme}:`);
});

test('both the link that started the app and a later one bring their codes', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(pairingLink('ABCD2345', LINK_BASE));
  const codes = [];
  watchLinks(link => codes.push(codeFromPairingLink(link)));
  await Linking.getInitialURL();
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  onLink({ url: pairingLink('WXYZ6789', LINK_BASE) });
  expect(codes).toEqual(['ABCD2345', 'WXYZ6789']);
});
