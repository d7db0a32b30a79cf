import type { Device, RecordStore } from '@family-chores/client';
import type { ReactNode, Ref } from 'react';

/** What the phone's and the browser's version of each module in this folder must both be. */

export type OpenRecords = () => RecordStore;

export type DeviceParts = Pick<
  Device,
  'vault' | 'fixedServerUrl' | 'name' | 'randomId' | 'onWake'
> & {
  connect: (url: string, token: string | null) => WebSocket;
};

export interface Shell {
  /** Whether the browser is holding back the camera and offline start for want of HTTPS. */
  lacksHttps: boolean;
  tick: () => void;
  /** Says something to a screen reader, where a live region does not. */
  announce: (text: string) => void;
  /** Lets the app open with no connection, where it takes more than being installed. */
  keepOffline: () => void;
  keyboardBehavior: 'padding' | undefined;
}

export interface PopProps {
  /** Gets a function that bounces the children, unless the person wants less motion. */
  ref: Ref<() => void>;
  children: ReactNode;
}

export interface SwipeRowProps {
  /** What a swipe to the left uncovers, given a way to cover it again. Null if there is nothing. */
  renderActions: ((close: () => void) => ReactNode) | null;
  children: ReactNode;
}

export interface MomentFieldProps {
  label: string;
  /** A date is written 2027-01-31, and a time 18:30. */
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string | null) => void;
}

export type CameraTrouble = 'denied' | 'insecure' | 'missing';

export interface QrScannerProps {
  onScan: (text: string) => void;
  onTrouble: (trouble: CameraTrouble) => void;
}
