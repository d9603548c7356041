import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../store/createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Like useAppSelector, but does not run `selector` while another screen covers this one. A covered
 * list then adds nothing to the time of an edit.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const lastResultRef = useRef<{ value: Value }>(undefined);
  return useAppSelector(state => {
    if (isFocused || !lastResultRef.current) {
      lastResultRef.current = { value: selector(state) };
    }
    return lastResultRef.current.value;
  });
}
