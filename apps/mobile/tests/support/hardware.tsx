import { encode as encodeJpeg } from 'jpeg-js';
import { useEffect, useImperativeHandle } from 'react';
import { encode as encodeQr } from 'uqr';

export const { outside } = globalThis as any;

export function newHardware() {
  return {
    database: new outside.Database(),
    keychain: new Map<string, string>(),
    isInAirplaneMode: false,
    sockets: new Set<{ terminate: () => void }>(),
    /** The text of the QR code in front of the camera, or null if the camera is denied. */
    cameraSees: null as string | null,
  };
}

/** The stand-ins below all act on the phone that is in hand. */
export const inHand = { phone: newHardware() };

export const sqlite = {
  openDatabaseSync() {
    const { database } = inHand.phone;
    return {
      execSync: (sql) => database.exec(sql),
      getAllSync: (sql, ...values) => database.all(sql, values),
      runSync: (sql, ...values) => database.run(sql, values),
      withTransactionSync(work) {
        database.exec('begin');
        work();
        database.exec('commit');
      },
    };
  },
};

export const secureStore = {
  getItemAsync: async (key) => inHand.phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void inHand.phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void inHand.phone.keychain.delete(key),
};

export const camera = {
  useCameraPermissions: () => [inHand.phone.cameraSees === null ? DENIED : GRANTED],
  CameraView({ ref, onCameraReady, onBarcodeScanned }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: () => new Promise((resolve) => setTimeout(resolve, 50, { uri: 'still' })),
    }));
    useEffect(() => {
      onCameraReady();
      onBarcodeScanned?.({ data: inHand.phone.cameraSees });
    });
    return null;
  },
};
const [GRANTED, DENIED] = [{ granted: true }, { granted: false }];

/** The only file is the camera's still: a real JPEG, which the app has to decode for itself. */
export const fileSystem = {
  File: class {
    delete() {}
    async bytes() {
      const { data: modules, size } = encodeQr(inHand.phone.cameraSees!, { border: 4 });
      const width = size * 6;
      const data = new Uint8Array(width * width * 4).map((_, index) => {
        const pixel = Math.floor(index / 4);
        return modules[Math.floor(pixel / width / 6)]![Math.floor((pixel % width) / 6)] ? 20 : 230;
      });
      return encodeJpeg({ data, width, height: width }, 70).data;
    }
  },
};

/** Whoever opens the system's picker chooses half past six in the evening. */
const CHOSEN = new Date('2000-01-01T18:30:00Z');

export const picker = {
  __esModule: true,
  DateTimePickerAndroid: { open: ({ onValueChange }) => onValueChange({}, CHOSEN) },
  default({ onValueChange }) {
    useEffect(() => void onValueChange({}, CHOSEN));
    return null;
  },
};

export const radio = {
  AbortController: outside.AbortController,
  fetch: (...args) =>
    inHand.phone.isInAirplaneMode
      ? Promise.reject(new TypeError('Network request failed'))
      : outside.fetch(...args),
  WebSocket: class extends outside.WebSocket {
    constructor(...args) {
      super(...args);
      inHand.phone.sockets.add(this as any);
      // React Native follows an error with a close and never throws it, as Node would.
      this.on('error', () => undefined);
    }
  },
};
