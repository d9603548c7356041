import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';
import type { ColorName } from '../styles/palette';
import { useSurfaceStyles } from '../styles/surfaceStyles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: TextStyle;
}

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = 'primary', style }: IconProps): ReactElement {
  const { colors } = useTheme().theme;
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}

export function IconCircle({ name, size = 40 }: Pick<IconProps, 'name' | 'size'>): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <View style={[styles.iconCircle, { width: size, height: size }]}>
      <Icon name={name} size={size * 0.55} />
    </View>
  );
}
