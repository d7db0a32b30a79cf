import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { readQr } from './read-qr';
import type { QrScannerProps } from './twins';

const STILL_SIZE = '640x480';

async function readStill(camera: CameraView): Promise<string | null> {
  const still = new File(
    (await camera.takePictureAsync({ shutterSound: false, quality: 0.7 })).uri,
  );
  const bytes = await still.bytes().finally(() => still.delete());
  return readQr(decode(bytes, { useTArray: true }));
}

/** iOS has a scanner of its own. Android's reports to Google, so there small stills are read here. */
export function QrScanner({ onScan, onTrouble }: QrScannerProps): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const cameraRef = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const [isReady, setIsReady] = useState(false);
  const report = useEffectEvent(onScan);
  const giveUp = useEffectEvent(onTrouble);

  useEffect(() => {
    if (permission?.granted === false) giveUp('denied');
  }, [permission]);

  useEffect(() => {
    let isScanning = isAndroid && isReady;
    async function scan(): Promise<void> {
      for (;;) {
        if (!isScanning || !cameraRef.current) return;
        const text = await readStill(cameraRef.current);
        if (text !== null && isScanning) report(text);
      }
    }
    scan().catch(() => {
      if (isScanning) giveUp('missing');
    });
    return () => void (isScanning = false);
  }, [isAndroid, isReady]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      onCameraReady={() => setIsReady(true)}
      onMountError={() => onTrouble('missing')}
      {...(isAndroid
        ? { pictureSize: STILL_SIZE }
        : {
            barcodeScannerSettings: { barcodeTypes: ['qr'] },
            onBarcodeScanned: ({ data }) => onScan(data),
          })}
    />
  );
}
