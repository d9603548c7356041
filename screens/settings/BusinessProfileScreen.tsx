import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { createTextField } from '../../components/forms/fieldSchemas';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { MAX_NOTES_LENGTH, MAX_TERMS_LENGTH } from '../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { t } from '../../i18n';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import { updateBusinessProfile } from '../../store/thunks/shopThunks';
import { ContactFields, contactFormSchema } from '../customers/ContactFields';
import { LogoCard } from './LogoCard';

const profileFormSchema = contactFormSchema.extend({
  name: createTextField(),
  licenseNo: createTextField(),
  paymentInstructions: createTextField(MAX_NOTES_LENGTH),
  terms: createTextField(MAX_TERMS_LENGTH),
  pdfFooter: createTextField(MAX_NOTES_LENGTH),
});

export function BusinessProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectBusinessProfile);
  const form = useScreenForm({
    schema: profileFormSchema,
    defaultValues: profile,
    onSubmit: (_values, changedValues) => dispatch(updateBusinessProfile(changedValues)),
  });
  return (
    <Screen
      header={{ title: t('profile.title'), subtitle: t('profile.subtitle') }}
      footer={<SubmitButton form={form} />}
    >
      <FormProvider {...form}>
        <ContactFields nameLabel={t('profile.name')} />
      </FormProvider>
      <TextField
        control={form.control}
        name="licenseNo"
        kind="identifier"
        label={t('profile.licenseNo')}
      />
      <LogoCard logoUri={profile.logoUri} />
      {(['paymentInstructions', 'terms', 'pdfFooter'] as const).map(name => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          kind="multiline"
          label={t(`profile.${name}`)}
          hint={t(`profile.hints.${name}`)}
        />
      ))}
    </Screen>
  );
}
