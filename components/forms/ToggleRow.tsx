import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';
import { MenuRow, type MenuRowProps } from '../buttons/MenuRow';

export interface ToggleRowProps extends Pick<
  MenuRowProps,
  'title' | 'subtitle' | 'helpTopic' | 'testID'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Draws its own switch, because the core Switch snaps back while its value waits for a write. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const styles = useFormStyles();
  const indicator = (
    <View style={[styles.switchTrack, isOn && styles.activeSwitchTrack]}>
      <View style={styles.switchThumb} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
