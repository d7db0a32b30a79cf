import { useEffect, useState } from 'react';

/** Longer than a double tap, and shorter than it takes to mean a second one. */
const PAUSE_MS = 600;

/** Buttons rest for a moment after a tap, since another may have taken the place of the one tapped. */
export function usePause({ atFirst = false } = {}): [isPaused: boolean, pause: () => void] {
  const [isPaused, setIsPaused] = useState(atFirst);
  useEffect(() => {
    if (!isPaused) return undefined;
    const timer = setTimeout(() => setIsPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);
  return [isPaused, () => setIsPaused(true)];
}
