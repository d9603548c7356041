import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/toasts/showToast';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../domain/sync/protocol';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { VerifiedAccount } from '../../services/sync/account';

const codeFormSchema = z.object({
  code: z
    .string()
    .transform(text => text.replace(/\D/g, ''))
    .refine(code => code.length === SIGN_IN_CODE_LENGTH, t('signIn.codeLength')),
});

interface CodeStepProps {
  email: string;
  onVerified: (account: VerifiedAccount) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps): ReactElement {
  const { api } = useServices();
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorFields: { invalidCode: 'code' },
    onSubmit: async ({ code }) => onVerified({ ...(await api.verifyCode(email, code)), email }),
  });
  const resend = useAction(() => api.requestCode(email).then(() => showToast(t('signIn.resent'))));
  return (
    <Screen
      header={{ title: t('signIn.codeTitle') }}
      footer={<SubmitButton form={form} title={t('account.signIn')} />}
    >
      <AppText>{t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}</AppText>
      <TextField
        control={form.control}
        name="code"
        kind="oneTimeCode"
        autoFocus
        label={t('signIn.code')}
        onSubmit={form.submit}
      />
      <ButtonRow>
        <ActionButton
          variant="outline"
          title={t('signIn.resend')}
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
        <ActionButton variant="outline" title={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </ButtonRow>
    </Screen>
  );
}
