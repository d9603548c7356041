import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { useCurrentSheet } from '../components/sheets/sheetContext';
import { AppError } from '../domain/errors';
import { describeError } from '../i18n/errorMessages';
import { useAction } from './useAction';

export interface FormSubmission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last save failed, unless the reason is shown beside a field. */
  submitError?: string;
}

export type AppForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> &
  FormSubmission;

export interface AppFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Saving only `changedValues` keeps what sync changed in other fields while the form was open. */
  onSubmit: (values: Output, changedValues: Partial<Output>) => unknown;
  /** The field that shows the error with each code. */
  errorFields?: Record<string, FieldPath<NoInfer<Values>>>;
}

export function useAppForm<Values extends FieldValues, Output extends object>(
  options: AppFormOptions<Values, Output>,
  onSaved?: () => void,
): AppForm<Values, Output> {
  const { schema, defaultValues, onSubmit, errorFields } = options;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isDirty, dirtyFields, errors } = form.formState;

  const submission = useAction(
    form.handleSubmit(async values => {
      const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
      await onSubmit(values, Object.fromEntries(changedEntries) as Partial<Output>);
      onSaved?.();
    }),
    error => {
      const fieldName = error instanceof AppError ? errorFields?.[error.code] : undefined;
      form.setError(
        fieldName ?? 'root',
        { message: describeError(error) },
        { shouldFocus: fieldName !== undefined },
      );
    },
  );

  return {
    ...form,
    submit: () => submission.run(),
    isSubmitting: submission.isRunning,
    isDirty,
    submitError: errors.root?.message,
  };
}

/** A form inside a sheet, which closes after a successful save. */
export function useSheetForm<Values extends FieldValues, Output extends object>(
  options: AppFormOptions<Values, Output>,
): AppForm<Values, Output> {
  return useAppForm(options, useCurrentSheet().closeSheet);
}
