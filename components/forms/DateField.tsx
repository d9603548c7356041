import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatLocalDate, getLocalDate } from '../../domain/dates';
import { usePlatformComponents } from '../../hooks/useServices';
import { useFormStyles } from '../../styles/formStyles';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Column } from '../layout/Stacks';
import type { FieldBinding } from './TextField';

/** Edits a local calendar date with the platform's date picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: { label: string } & FieldBinding<Values, Output>): ReactElement {
  const styles = useFormStyles();
  const { DatePicker } = usePlatformComponents();
  const { field } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatLocalDate(field.value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: Date): void {
    field.onChange(getLocalDate(date));
    setIsPickerOpen(false);
  }

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Touchable aria-label={`${label} ${dateText}`} onPress={togglePicker} style={styles.inputBox}>
        <Column fills>
          <AppText variant="input">{dateText}</AppText>
        </Column>
        <Icon name="calendar-outline" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={parseISO(field.value)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
