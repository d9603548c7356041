import { useEffect, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncResult<Value> = AsyncState<Value> & { retry: () => void };

/** Calls `load` on mount and whenever it changes, so `load` must be memoized. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{
    load: unknown;
    attemptCount: number;
    state: AsyncState<Value>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const saveState = (state: AsyncState<Value>): void => {
      if (isCurrent) {
        setOutcome({ load, attemptCount, state });
      }
    };
    load().then(
      value => saveState({ status: 'loaded', value }),
      error => saveState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  // The outcome of an earlier `load` is never returned for the current one.
  const isCurrentOutcome = outcome?.load === load && outcome.attemptCount === attemptCount;
  return {
    ...(isCurrentOutcome ? outcome.state : { status: 'loading' }),
    retry: () => setAttemptCount(count => count + 1),
  };
}
