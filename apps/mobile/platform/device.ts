import type { Device } from '@family-chores/client';
import { deviceParts } from './device-parts';
import { deviceTimeZone } from './locale';
import { openRecords } from './records';

export function openDevice(): Device {
  const { connect, ...parts } = deviceParts;
  return {
    ...parts,
    records: openRecords(),
    timeZone: deviceTimeZone,
    now: () => Date.now(),
    fetch: (url, request) => fetch(url, request),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    openSocket(url, token, { onMessage, onClose }) {
      const socket = connect(url, token);
      const hear = ({ data }: MessageEvent): void => onMessage(String(data));
      socket.addEventListener('message', hear);
      socket.addEventListener('close', onClose);
      return () => {
        socket.removeEventListener('message', hear);
        socket.removeEventListener('close', onClose);
        socket.close();
      };
    },
  };
}
