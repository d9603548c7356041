import { useTheme } from '@rneui/themed';
import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useButtonStyles } from '../../styles/buttonStyles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

const TITLE_COLORS = {
  filled: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'error',
} as const;

export interface ActionButtonProps {
  title: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof TITLE_COLORS;
  icon?: IconName;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function ActionButton({
  title,
  onPress,
  variant = 'filled',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  testID,
}: ActionButtonProps): ReactElement {
  const styles = useButtonStyles();
  const { colors } = useTheme().theme;
  const color = TITLE_COLORS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        isDisabled && styles.disabled,
      ]}
      pressedStyle={variant === 'filled' ? styles.filledPressed : undefined}
      testID={testID}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={isLarge ? 'heading' : 'strong'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when their titles do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useButtonStyles();
  return (
    <View style={[styles.controlRow, styles.wrap]}>
      {Children.map(children, child => child && <View style={styles.buttonRowItem}>{child}</View>)}
    </View>
  );
}
