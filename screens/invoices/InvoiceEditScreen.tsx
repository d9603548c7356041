import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { createRequiredTextField } from '../../components/forms/fieldSchemas';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import type { Invoice } from '../../domain/entities/invoice';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { t } from '../../i18n';
import { correctInvoiceWording } from '../../store/thunks/invoiceThunks';
import { ContactFields, contactFormSchema } from '../customers/ContactFields';
import { DocumentLoader } from '../documents/DocumentLoader';
import {
  EMPTY_JOB_DETAILS,
  JobDetailsFields,
  jobDetailsFormSchema,
} from '../documents/JobDetailsFields';

const wordingFormSchema = z.object({
  ...contactFormSchema.shape,
  ...jobDetailsFormSchema.shape,
  descriptions: z.array(createRequiredTextField(MAX_NOTES_LENGTH)),
});

function InvoiceWordingForm({ invoice }: { invoice: Invoice }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useScreenForm({
    schema: wordingFormSchema,
    defaultValues: {
      ...invoice.customerSnapshot,
      jobDetails: invoice.jobDetails ?? EMPTY_JOB_DETAILS,
      descriptions: invoice.lines.map(line => line.description),
    },
    onSubmit: ({ jobDetails, descriptions, ...customerSnapshot }) =>
      dispatch(correctInvoiceWording(invoice.id, { customerSnapshot, jobDetails, descriptions })),
  });
  return (
    <Screen
      header={{ title: t('invoices.edit'), subtitle: invoice.number }}
      footer={<SubmitButton form={form} />}
    >
      <Notice message={t('invoices.editNotice')} />
      <FormProvider {...form}>
        <Card title={t('invoices.wording')}>
          {invoice.lines.map((line, index) => (
            <TextField
              key={line.id}
              control={form.control}
              name={`descriptions.${index}`}
              kind="multiline"
              label={t('invoices.line', { number: index + 1 })}
            />
          ))}
        </Card>
        <Card title={t('customers.customer')}>
          <ContactFields />
        </Card>
        <Card title={t('job.title')}>
          <JobDetailsFields />
        </Card>
      </FormProvider>
    </Screen>
  );
}

export function InvoiceEditScreen({
  route,
}: StaticScreenProps<{ invoiceId: string }>): ReactElement {
  return (
    <DocumentLoader entityType="invoice" id={route.params.invoiceId}>
      {invoice => <InvoiceWordingForm invoice={invoice} />}
    </DocumentLoader>
  );
}
