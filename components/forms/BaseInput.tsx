import { useTheme } from '@rneui/themed';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useFormStyles } from '../../styles/formStyles';
import { TEXT_VARIANTS } from '../../styles/typography';

interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: 'input' | 'body';
}

/** A borderless TextInput in the theme's font, colors and text scale. */
export function BaseInput({ variant = 'input', ...inputProps }: BaseInputProps): ReactElement {
  const styles = useFormStyles();
  const { colors, mode, textScale } = useTheme().theme;
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={mode}
      placeholderTextColor={colors.placeholder}
      // Gives iOS number pads a Done key.
      returnKeyType={inputProps.multiline ? undefined : 'done'}
      style={[
        styles.input,
        inputProps.multiline && styles.multilineInput,
        { fontFamily, fontSize: fontSize * textScale },
      ]}
      {...inputProps}
    />
  );
}
