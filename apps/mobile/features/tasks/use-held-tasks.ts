import type { Id, Task } from '@family-chores/core';
import { useCallback, useEffect, useState } from 'react';

const HOLD_MS = 1500;

/**
 * Tasks as they were when they were tapped, until the tapping stops. A list that is laid out by
 * these keeps each row in its place, so the next one never slides under a finger.
 */
export function useHeldTasks(): [held: Record<Id, Task>, hold: (task: Task) => void] {
  const [held, setHeld] = useState<Record<Id, Task>>({});
  useEffect(() => {
    if (Object.keys(held).length === 0) return undefined;
    const timer = setTimeout(() => setHeld({}), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return [held, useCallback((task) => setHeld((old) => ({ [task.id]: task, ...old })), [])];
}
