import type { Id, Task } from '@family-chores/core';
import { useCallback, useRef, useState } from 'react';

const HOLD_MS = 1500;

type Held = Map<Id, Task>;

/**
 * Tasks as they were when they were tapped, until the tapping stops. A list that is laid out by
 * these keeps each row in its place, so the next one never slides under a finger.
 */
export function useHeldTasks(): [held: Held, hold: (task: Task) => void] {
  const [held, setHeld] = useState<Held>(() => new Map());
  const current = useRef(held);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Holding a task changes nothing on screen, so only letting go causes a render.
  const hold = useCallback((task: Task) => {
    if (!current.current.has(task.id)) current.current.set(task.id, task);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld((current.current = new Map())), HOLD_MS);
  }, []);
  return [held, hold];
}
