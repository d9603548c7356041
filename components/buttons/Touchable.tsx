import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useButtonStyles } from '../../styles/buttonStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
}

/** The base of every control: it has a role, and shows that it is pressed. */
export function Touchable({
  onPress,
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useButtonStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? styles.pressed)]}
      {...pressableProps}
    />
  );
}
