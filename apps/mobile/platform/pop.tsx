import { useImperativeHandle, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import type { PopProps } from './twins';

export function Pop({ ref, children }: PopProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));

  async function pop(): Promise<void> {
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    scale.setValue(0.7);
    Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      tension: 220,
      useNativeDriver: true,
    }).start();
  }

  useImperativeHandle(ref, () => () => void pop());
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
