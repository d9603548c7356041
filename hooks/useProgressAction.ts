import { useState } from 'react';
import { describeError } from '../i18n/errorMessages';
import type { ProgressListener } from '../services/types';
import { type Action, useAction } from './useAction';

export interface ProgressState {
  isRunning: boolean;
  fraction: number;
  errorMessage?: string;
}

/** An action for long work. Its progress and its error stay on screen: see ProgressStatus. */
export function useProgressAction<Args extends unknown[]>(
  handler: (onProgress: ProgressListener, ...args: Args) => Promise<unknown>,
): Action<Args> & ProgressState {
  const [percent, setPercent] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const action = useAction(
    (...args: Args) => {
      setPercent(0);
      setErrorMessage(undefined);
      // Whole percentages limit the screen to 100 renders.
      return handler(fraction => setPercent(Math.floor(fraction * 100)), ...args);
    },
    error => setErrorMessage(describeError(error)),
  );
  return { ...action, fraction: percent / 100, errorMessage };
}
