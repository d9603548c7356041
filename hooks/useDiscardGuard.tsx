import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DiscardChangesSheet } from '../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../components/sheets/sheetContext';

/**
 * Asks before a screen with unsaved changes closes. With `onBack`, Back calls that instead.
 * Returns a function that turns the guard off, to call after saving and before navigating away.
 */
export function useDiscardGuard(isDirty: boolean, onBack?: () => void): () => void {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty || onBack !== undefined, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
    } else if (onBack) {
      onBack();
    } else {
      openSheet(<DiscardChangesSheet onDiscard={() => navigation.dispatch(action)} />);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
