import type { ReactElement } from 'react';
import type { FormSubmission } from '../../hooks/useAppForm';
import { t } from '../../i18n';
import { ActionButton } from '../buttons/ActionButton';
import { Notice } from '../Notice';

interface SubmitButtonProps {
  form: FormSubmission;
  title?: string;
}

/** A failed save is explained here and not in a toast, which the keyboard could hide. */
export function SubmitButton({ form, title = t('common.save') }: SubmitButtonProps): ReactElement {
  return (
    <>
      {!!form.submitError && <Notice tone="error" message={form.submitError} />}
      <ActionButton
        title={title}
        onPress={form.submit}
        isBusy={form.isSubmitting}
        testID="submit"
      />
    </>
  );
}
