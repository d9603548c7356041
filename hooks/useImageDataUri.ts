import { useCallback } from 'react';
import { readImageDataUri } from '../services/images';
import { useAsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

/** Undefined while the image loads, and when it is missing or unreadable. */
export function useImageDataUri(imagePath: string | undefined): string | undefined {
  const { fileSystem } = useServices().adapters;
  const result = useAsyncResult(
    useCallback(() => readImageDataUri(fileSystem, imagePath), [fileSystem, imagePath]),
  );
  return result.status === 'loaded' ? result.value : undefined;
}
