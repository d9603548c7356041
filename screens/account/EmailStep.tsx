import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { emailSchema } from '../../domain/sync/protocol';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectSyncState } from '../../store/selectors/appSelectors';

const emailFormSchema = z.object({
  email: z
    .string()
    .refine(text => emailSchema.safeParse(text).success, t('validation.invalidEmail'))
    .pipe(emailSchema),
});

export function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { api } = useServices();
  const previousEmail = useAppSelector(selectSyncState).email ?? '';
  const form = useAppForm({
    schema: emailFormSchema,
    defaultValues: { email: previousEmail },
    onSubmit: ({ email }) => api.requestCode(email).then(() => onCodeSent(email)),
  });
  return (
    <Screen
      header={{ title: t('account.signIn') }}
      footer={<SubmitButton form={form} title={t('signIn.sendCode')} />}
    >
      <AppText>{t('signIn.intro')}</AppText>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="email"
        autoFocus
        label={t('customers.fields.email')}
        onSubmit={form.submit}
      />
    </Screen>
  );
}
