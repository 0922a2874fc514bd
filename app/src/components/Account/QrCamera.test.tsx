import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pairingLink } from '@iptv-player/contract';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { discardPhone, filesIn, phoneFolder } from '../../../testing/phone';
import { photographQrCode } from '../../../testing/qrPhoto';
import { QrCamera } from './QrCamera';

const LINK = pairingLink('ABCD2345');

const mockCamera = { props: null, takePicture: jest.fn() };
jest.mock('../../../../node_modules/expo-camera/build/ExpoCamera', () => ({ ref, ...props }) => {
  mockCamera.props = props;
  require('react').useImperativeHandle(ref, () => mockCamera);
  return null;
});

// Android writes every still to the cache, whether or not its bytes are asked for.
const seeing = (base64: string) => async () => {
  const path = join(phoneFolder('cache'), 'still.jpg');
  writeFileSync(path, base64, 'base64');
  return { uri: pathToFileURL(path).href, base64 };
};

const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
const nextStill = () => act(() => jest.advanceTimersToNextTimerAsync());
const openCamera = () => {
  const view = render(<QrCamera scanning {...handlers} />);
  act(() => mockCamera.props.onCameraReady());
  return view;
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.clearAllMocks();
});
afterAll(discardPhone);

test('a camera that cannot start is reported', () => {
  render(<QrCamera scanning {...handlers} />);
  mockCamera.props.onMountError({ nativeEvent: { message: 'Camera in use' } });
  expect(handlers.onUnavailable).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test("the system's detector reads the code, only while scanning, and takes no still", async () => {
    const view = openCamera();
    expect(mockCamera.props).toMatchObject({
      barcodeScannerEnabled: true,
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
    mockCamera.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: LINK } });
    expect(handlers.onScan.mock.calls).toEqual([[LINK]]);
    await nextStill();
    expect(mockCamera.takePicture).not.toHaveBeenCalled();

    view.rerender(<QrCamera scanning={false} {...handlers} />);
    expect(mockCamera.props.barcodeScannerEnabled).toBe(false);
  });
} else {
  test('silent stills are read until one has the code, and none is kept', async () => {
    mockCamera.takePicture
      .mockRejectedValueOnce(new Error('Failed to capture image'))
      .mockImplementationOnce(seeing(photographQrCode(LINK, { moduleSize: 0.5 })))
      .mockImplementationOnce(seeing(photographQrCode(LINK)));
    const view = openCamera();
    expect(mockCamera.props.barcodeScannerEnabled).toBe(false);
    await nextStill();
    await nextStill();
    expect(handlers.onScan).not.toHaveBeenCalled();
    await nextStill();
    expect(handlers.onScan.mock.calls).toEqual([[LINK]]);
    expect(mockCamera.takePicture).toHaveBeenLastCalledWith(
      expect.objectContaining({ shutterSound: false }),
    );
    expect(filesIn('cache')).toEqual([]);

    view.rerender(<QrCamera scanning={false} {...handlers} />);
    await nextStill();
    expect(mockCamera.takePicture).toHaveBeenCalledTimes(3);
  });
}
