import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../components/sheets/FormSheet';
import type { Quote } from '../../domain/entities/quote';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { editQuote } from '../../store/thunks/quoteThunks';
import {
  EMPTY_JOB_DETAILS,
  JobDetailsFields,
  jobDetailsFormSchema,
} from '../documents/JobDetailsFields';

export function JobDetailsSheet({ quote }: { quote: Quote }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useSheetForm({
    schema: jobDetailsFormSchema,
    defaultValues: { jobDetails: quote.jobDetails ?? EMPTY_JOB_DETAILS },
    onSubmit: (_values, { jobDetails }) =>
      jobDetails &&
      dispatch(
        editQuote(quote.id, current => ({
          ...current,
          jobDetails: { ...current.jobDetails, ...jobDetails },
        })),
      ),
  });
  return (
    <FormSheet title={t('job.title')} form={form}>
      <FormProvider {...form}>
        <JobDetailsFields />
      </FormProvider>
    </FormSheet>
  );
}
