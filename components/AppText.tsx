import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../styles/palette';
import { LINE_HEIGHT_RATIO, TEXT_VARIANTS, type TextVariant } from '../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  maxFontSize?: number;
}

/** The only text component. The theme's text scale already includes the system's font scale. */
export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  maxFontSize = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme().theme;
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize * textScale, maxFontSize);
  const textStyle: TextStyle = {
    fontFamily: TEXT_VARIANTS[variant].fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    fontVariant: variant === 'amount' ? ['tabular-nums'] : undefined,
    color: colors[color],
    textAlign: align,
  };
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}
