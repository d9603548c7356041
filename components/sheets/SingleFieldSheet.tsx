import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSheetForm } from '../../hooks/useAppForm';
import type { FieldSchema } from '../forms/fieldSchemas';
import { TextField, type TextFieldOptions } from '../forms/TextField';
import { FormSheet } from './FormSheet';

interface SingleFieldSheetProps<Value> extends Omit<TextFieldOptions, 'onSubmit'> {
  title: string;
  schema: FieldSchema<Value>;
  initialText: string;
  onSave: (value: Value) => Promise<unknown>;
}

export function SingleFieldSheet<Value>({
  title,
  schema,
  initialText,
  onSave,
  ...fieldOptions
}: SingleFieldSheetProps<Value>): ReactElement {
  const form = useSheetForm({
    schema: z.object({ value: schema }),
    defaultValues: { value: initialText },
    onSubmit: ({ value }) => onSave(value),
  });
  return (
    <FormSheet title={title} form={form}>
      <TextField
        control={form.control}
        name="value"
        autoFocus
        onSubmit={form.submit}
        testID="sheet-field"
        {...fieldOptions}
      />
    </FormSheet>
  );
}
