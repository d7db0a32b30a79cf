import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { QrScannerProps } from './twins';

const FRAME_MS = 150;

function frameOf(video: HTMLVideoElement): ImageData | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) return undefined;
  const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  );
  canvas?.drawImage(video, 0, 0);
  return canvas?.getImageData(0, 0, width, height);
}

/** expo-camera's web scanner fetches its decoder from a CDN, so the frames are read here. */
export function QrScanner({ onScan, onTrouble }: QrScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onScan);
  const giveUp = useEffectEvent(onTrouble);

  useEffect(() => {
    let isScanning = true;

    async function scan(video: HTMLVideoElement): Promise<void> {
      const { readQr } = await import('./read-qr');
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment' },
      });
      video.srcObject = stream;
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
        if (!isScanning) break;
        const frame = frameOf(video);
        const text = frame && readQr(frame);
        if (text) report(text);
      }
      for (const track of stream.getTracks()) track.stop();
    }

    if (!window.isSecureContext) giveUp('insecure');
    else if (videoRef.current) {
      scan(videoRef.current).catch((error: Error) => {
        if (isScanning) giveUp(error.name === 'NotAllowedError' ? 'denied' : 'missing');
      });
    }
    return () => void (isScanning = false);
  }, []);

  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  } as const;
  return <video ref={videoRef} autoPlay muted playsInline aria-label="Camera" style={style} />;
}
