import type { ReactElement } from 'react';
import { useButtonStyles } from '../../styles/buttonStyles';
import type { ColorName } from '../../styles/palette';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  testID?: string;
}

export function IconAction({ icon, label, onPress, color, testID }: IconActionProps): ReactElement {
  const styles = useButtonStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton} testID={testID}>
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}
