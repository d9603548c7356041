import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { ToggleField } from '../../components/forms/ToggleField';
import { FormSheet } from '../../components/sheets/FormSheet';
import type { Customer } from '../../domain/entities/customer';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { createCustomer, updateCustomer } from '../../store/thunks/customerThunks';
import { ContactFields, contactFormSchema } from './ContactFields';

const customerFormSchema = contactFormSchema.extend({ isMember: z.boolean() });

interface CustomerSheetProps {
  /** The customer to edit. Without one, the sheet adds a customer. */
  customer?: Customer;
  initialName?: string;
  onCreated?: (customerId: string) => void;
}

export function CustomerSheet({
  customer,
  initialName = '',
  onCreated,
}: CustomerSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const newCustomerId = useNewId();
  const {
    name = initialName,
    phone = '',
    email = '',
    address = '',
    isMember = false,
  } = customer ?? {};
  const form = useSheetForm({
    schema: customerFormSchema,
    defaultValues: { name, phone, email, address, isMember },
    onSubmit: async (values, changedValues) => {
      if (customer) {
        await dispatch(updateCustomer(customer.id, changedValues));
      } else {
        await dispatch(createCustomer(newCustomerId, values));
        onCreated?.(newCustomerId);
      }
    },
  });
  return (
    <FormSheet title={t(customer ? 'customers.edit' : 'customers.add')} form={form}>
      <FormProvider {...form}>
        <ContactFields />
      </FormProvider>
      <ToggleField
        control={form.control}
        name="isMember"
        title={t('customers.member')}
        helpTopic="memberPrice"
      />
    </FormSheet>
  );
}
