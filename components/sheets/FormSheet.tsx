import type { ReactElement, ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useAppForm';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from './BottomSheet';
import { DiscardChangesSheet } from './ConfirmSheet';
import { useCurrentSheet, useOpenSheet } from './sheetContext';

interface FormSheetProps {
  title: string;
  /** From useSheetForm. */
  form: FormSubmission;
  submitTitle?: string;
  children: ReactNode;
}

/** A sheet with a pinned submit button. It asks before discarding what was typed. */
export function FormSheet({ title, form, submitTitle, children }: FormSheetProps): ReactElement {
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();
  return (
    <BottomSheet
      title={title}
      footer={<SubmitButton form={form} title={submitTitle} />}
      onDismiss={
        form.isDirty ? () => openSheet(<DiscardChangesSheet onDiscard={closeSheet} />) : closeSheet
      }
    >
      {children}
    </BottomSheet>
  );
}
