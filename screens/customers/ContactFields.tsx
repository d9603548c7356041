import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { createRequiredTextField, createTextField } from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import type { CustomerContact } from '../../domain/entities/customer';
import { MAX_ADDRESS_LENGTH } from '../../domain/limits';
import { t } from '../../i18n';

export const contactFormSchema = z.object({
  name: createRequiredTextField(),
  phone: createTextField(),
  email: createTextField().refine(
    email => email === '' || z.regexes.unicodeEmail.test(email),
    t('validation.invalidEmail'),
  ),
  address: createTextField(MAX_ADDRESS_LENGTH),
});

/** The fields of contactFormSchema, for the form in the nearest FormProvider. */
export function ContactFields({
  nameLabel = t('customers.fields.name'),
}: {
  nameLabel?: string;
}): ReactElement {
  const { control } = useFormContext<CustomerContact>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={nameLabel}
        testID="contact-name"
      />
      <TextField control={control} name="phone" kind="phone" label={t('customers.fields.phone')} />
      <TextField
        control={control}
        name="address"
        kind="name"
        label={t('customers.fields.address')}
      />
      <TextField control={control} name="email" kind="email" label={t('customers.fields.email')} />
    </>
  );
}
