import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldBinding } from './TextField';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Omit<ToggleRowProps, 'isOn' | 'onChange'> & FieldBinding<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <ToggleRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
