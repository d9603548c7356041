import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useButtonStyles } from '../../styles/buttonStyles';
import { AppText } from '../AppText';
import { RadioTile } from './RadioTile';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getTitle: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** Keeps the chips on one line that scrolls sideways. By default they wrap. */
  scrolls?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  values,
  selectedValue,
  getTitle,
  onSelect,
  scrolls,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useButtonStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.controlRow, !scrolls && styles.wrap]}>
      {values.map(value => (
        <RadioTile
          key={value}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.chip}
        >
          <AppText variant="label" color={value === selectedValue ? 'primary' : 'textSecondary'}>
            {getTitle(value)}
          </AppText>
        </RadioTile>
      ))}
    </View>
  );
  if (!scrolls) {
    return chips;
  }
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
