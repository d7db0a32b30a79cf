import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { PopProps } from './twins';

/** In a browser, Animated renders every frame on the main thread, just when a tap needs it. */
export function Pop({ ref, children }: PopProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => () => {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    element.current?.animate({ scale: [0.7, 1.15, 1] }, { duration: 280, easing: 'ease-out' });
  });
  return <div ref={element}>{children}</div>;
}
