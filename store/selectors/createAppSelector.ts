import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';

/** Caches only the latest result, so that no index of an earlier state stays in memory. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
