import decodeQR, { type Image } from 'qr/decode.js';

/** The text of the QR code in a frame, or null for the many frames that show none. */
export function readQr(frame: Image): string | null {
  try {
    return decodeQR(frame);
  } catch {
    return null;
  }
}
