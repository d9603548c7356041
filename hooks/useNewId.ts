import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

/** An id that is fixed while the component is mounted, so that a double tap saves one record. */
export function useNewId(): string {
  const [id] = useState(useServices().adapters.generateId);
  return id;
}

/** Like useNewId, for a screen that users return to: each visit can create one more record. */
export function useNewIdPerFocus(): string {
  const { generateId } = useServices().adapters;
  const [id, setId] = useState(generateId);
  useFocusEffect(useCallback(() => setId(generateId()), [generateId]));
  return id;
}
