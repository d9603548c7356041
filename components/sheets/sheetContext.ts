import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

/** `sheet` must render a BottomSheet. */
export type OpenSheet = (sheet: ReactElement) => void;

export interface CurrentSheet {
  /** False while another screen, such as the paywall, covers the screen that opened the sheet. */
  isVisible: boolean;
  closeSheet: () => void;
}

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext, 'OpenSheetContext');
}

export function useCurrentSheet(): CurrentSheet {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}
