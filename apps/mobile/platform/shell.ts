import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import type { Shell } from './twins';

export const shell: Shell = {
  lacksHttps: false,
  keyboardBehavior: 'padding',
  // A device with no motor has nothing to report.
  tick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  keepOffline: () => undefined,
};
