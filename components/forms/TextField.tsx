import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import type { HelpTopic } from '../../i18n/resources/help';
import { useFormStyles } from '../../styles/formStyles';
import { AppText } from '../AppText';
import { HelpButton } from '../buttons/HelpButton';
import { Column, Row } from '../layout/Stacks';
import { BaseInput } from './BaseInput';

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true },
  money: { inputMode: 'decimal', selectTextOnFocus: true },
  percent: { inputMode: 'decimal', selectTextOnFocus: true },
  number: { inputMode: 'decimal', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  oneTimeCode: {
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldOptions extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoComplete' | 'testID'
> {
  label: string;
  /** Selects the keyboard, and the `$` or `%` sign. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  hint?: string;
  helpTopic?: HelpTopic;
  onSubmit?: () => void;
}

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A labeled form input that shows its error beside it and keeps what was typed. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  helpTopic,
  onSubmit,
  ...inputProps
}: TextFieldOptions & FieldBinding<Values, Output>): ReactElement {
  const styles = useFormStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <Column gap="xs">
      <Row>
        <Column fills>
          <AppText variant="label">{label}</AppText>
        </Column>
        {helpTopic && <HelpButton topic={helpTopic} />}
      </Row>
      <View
        style={[
          styles.inputBox,
          isFocused && styles.focusedInputBox,
          !!errorMessage && styles.invalidInputBox,
        ]}
      >
        {kind === 'money' && (
          <AppText variant="input" color="textSecondary">
            $
          </AppText>
        )}
        <BaseInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => onSubmit?.()}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {kind === 'percent' && (
          <AppText variant="input" color="textSecondary">
            %
          </AppText>
        )}
      </View>
      {!!errorMessage && (
        <AppText variant="label" color="error" role="alert" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      {!!hint && !errorMessage && <AppText variant="secondary">{hint}</AppText>}
    </Column>
  );
}
