import { useRef, useState } from 'react';
import { showErrorToast } from '../components/toasts/showToast';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Wraps the handler of a tap: it ignores taps while running, and reports a failure to the user. */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Args> {
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await handler(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
