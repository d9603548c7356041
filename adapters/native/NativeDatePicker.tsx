import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTheme } from '@rneui/themed';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../types';

function AndroidDateDialog({ value, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosCalendar({ value, onSelect }: DatePickerProps): ReactElement {
  const { mode, colors } = useTheme().theme;
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant={mode}
      accentColor={colors.primary}
      value={value}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}
