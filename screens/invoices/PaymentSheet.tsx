import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { DateField } from '../../components/forms/DateField';
import { createTextField, formatMoneyInput, moneyField } from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { getLocalDate } from '../../domain/dates';
import { localDateSchema } from '../../domain/entities/fields';
import { PAYMENT_METHODS } from '../../domain/entities/payment';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { formatMoney } from '../../domain/money';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { recordPayment } from '../../store/thunks/invoiceThunks';
import type { PayableInvoice } from './TakePaymentCard';

const paymentFormSchema = z.object({
  amountCents: moneyField,
  method: z.enum(PAYMENT_METHODS),
  date: localDateSchema,
  note: createTextField(MAX_NOTES_LENGTH),
});

export function getOtherPaymentNotes(): string[] {
  return Object.values(t('invoices.otherNotes', { returnObjects: true }));
}

export function PaymentSheet({ invoiceId, balanceCents }: PayableInvoice): ReactElement {
  const dispatch = useAppDispatch();
  const id = useNewId();
  const today = getLocalDate(useCurrentTime());
  const form = useSheetForm({
    schema: paymentFormSchema,
    defaultValues: {
      amountCents: formatMoneyInput(balanceCents),
      method: 'cash',
      date: today,
      note: '',
    },
    errorFields: { amountExceedsBalance: 'amountCents', amountNotPositive: 'amountCents' },
    onSubmit: values => dispatch(recordPayment({ id, invoiceId, ...values })),
  });
  const { control } = form;
  const [method, note] = form.watch(['method', 'note']);
  return (
    <FormSheet title={t('invoices.recordPayment')} form={form}>
      <TextField
        control={control}
        name="amountCents"
        kind="money"
        label={t('invoices.amount')}
        hint={t('invoices.amountHint', { amount: formatMoney(balanceCents) })}
        testID="payment-amount"
      />
      <ChipGroup
        label={t('invoices.howPaid')}
        values={PAYMENT_METHODS}
        selectedValue={method}
        getTitle={value => t(`invoices.methods.${value}`)}
        onSelect={value => form.setValue('method', value)}
      />
      {method === 'other' && (
        <ChipGroup
          label={t('invoices.commonNotes')}
          values={getOtherPaymentNotes()}
          selectedValue={note}
          getTitle={value => value}
          onSelect={value => form.setValue('note', value)}
        />
      )}
      <DateField control={control} name="date" label={t('invoices.date')} />
      <TextField control={control} name="note" label={t('common.optionalNote')} />
    </FormSheet>
  );
}
