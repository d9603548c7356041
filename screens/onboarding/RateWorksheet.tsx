import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/forms/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useSheetForm } from '../../hooks/useAppForm';
import { t } from '../../i18n';
import { type WorksheetKey, type WorksheetResult, WORKSHEETS } from './worksheetDefinitions';

interface RateWorksheetProps {
  worksheetKey: WorksheetKey;
  technicianCountText: string;
  onApply: (result: WorksheetResult) => void;
}

/** "Help me figure it": builds a yearly figure from weekly, monthly or daily ones. */
export function RateWorksheet({
  worksheetKey,
  technicianCountText,
  onApply,
}: RateWorksheetProps): ReactElement {
  const { fields, calculateResult } = WORKSHEETS[worksheetKey];
  const schema = z
    .object(Object.fromEntries(fields.map(field => [field.name, field.schema])))
    .transform(calculateResult);
  const form = useSheetForm({
    schema,
    defaultValues: Object.fromEntries(
      fields.map(({ name, initialText = '' }) => [
        name,
        name === 'technicianCount' ? technicianCountText : initialText,
      ]),
    ),
    onSubmit: result => onApply(result),
  });
  const result = schema.safeParse(form.watch()).data;
  return (
    <FormSheet
      title={t('worksheet.open')}
      form={form}
      submitTitle={
        result ? t('worksheet.applyResult', { result: result.displayText }) : t('worksheet.apply')
      }
    >
      <AppText variant="secondary">{t(`worksheet.intros.${worksheetKey}`)}</AppText>
      {fields.map(({ name, kind, helpTopic }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          kind={kind}
          helpTopic={helpTopic}
          label={t(`worksheet.fields.${name}`)}
        />
      ))}
    </FormSheet>
  );
}
