import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { createTextField } from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import type { JobDetails } from '../../domain/entities/documentParts';
import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { t } from '../../i18n';

export const EMPTY_JOB_DETAILS: JobDetails = {
  address: '',
  equipmentMake: '',
  equipmentModel: '',
  equipmentSerial: '',
  customerNotes: '',
};

export const jobDetailsFormSchema = z.object({
  jobDetails: z.object({
    address: createTextField(MAX_ADDRESS_LENGTH),
    equipmentMake: createTextField(),
    equipmentModel: createTextField(),
    equipmentSerial: createTextField(),
    customerNotes: createTextField(MAX_NOTES_LENGTH),
  }),
});

/** The fields of jobDetailsFormSchema, for the form in the nearest FormProvider. */
export function JobDetailsFields(): ReactElement {
  const { control } = useFormContext<{ jobDetails: JobDetails }>();
  return (
    <>
      <TextField
        control={control}
        name="jobDetails.address"
        kind="name"
        label={t('job.address')}
        hint={t('job.addressHint')}
      />
      <TextField
        control={control}
        name="jobDetails.equipmentMake"
        kind="name"
        label={t('job.make')}
      />
      <TextField
        control={control}
        name="jobDetails.equipmentModel"
        kind="identifier"
        label={t('job.model')}
      />
      <TextField
        control={control}
        name="jobDetails.equipmentSerial"
        kind="identifier"
        label={t('job.serial')}
      />
      <TextField
        control={control}
        name="jobDetails.customerNotes"
        kind="multiline"
        label={t('job.notes')}
      />
    </>
  );
}
