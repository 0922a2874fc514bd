import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState, type FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStableCallback } from '@hooks/useStableCallback';
import { readQrCode } from '@services/account/qrStill';

/** Reading a still holds the JavaScript thread, so the screen gets a turn between two. */
const STILL_GAP_MS = 500;
const SCANS_NATIVELY = Platform.OS === 'ios';

const scanStill = async (camera: CameraView): Promise<string | null> => {
  const { uri, base64 } = await camera.takePictureAsync({
    base64: true,
    imageType: 'jpg',
    quality: 0.7,
    shutterSound: false,
  });
  if (uri.startsWith('file:')) new File(uri).delete();
  return base64 ? readQrCode(base64) : null;
};

interface Props {
  scanning: boolean;
  onScan(text: string): void;
  onUnavailable(): void;
}

export const QrCamera: FC<Props> = ({ scanning, onScan, onUnavailable }) => {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const found = useStableCallback(onScan);

  useEffect(() => {
    if (SCANS_NATIVELY || !ready || !scanning) return;
    let stopped = false;
    const scan = async (): Promise<void> => {
      // A still fails while the camera is starting or busy; the next one may not.
      const text = camera.current && (await scanStill(camera.current).catch(() => null));
      if (stopped) return;
      if (text) found(text);
      timer = setTimeout(scan, STILL_GAP_MS);
    };
    let timer = setTimeout(scan, STILL_GAP_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [ready, scanning, found]);

  return (
    <CameraView
      ref={camera}
      facing="back"
      mute
      animateShutter={false}
      pictureSize={Platform.OS === 'android' ? '640x480' : undefined}
      barcodeScannerSettings={SCANS_NATIVELY ? { barcodeTypes: ['qr'] } : undefined}
      onBarcodeScanned={SCANS_NATIVELY && scanning ? ({ data }) => found(data) : undefined}
      onCameraReady={() => setReady(true)}
      onMountError={onUnavailable}
      style={styles.camera}
    />
  );
};

const styles = StyleSheet.create({ camera: { height: 300 } });
