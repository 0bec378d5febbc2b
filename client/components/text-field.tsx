import { useState, type ReactNode, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FieldBinding } from '@/hooks/use-api-form';
import { colors, space } from '@/theme/tokens';
import { FieldFrame, inputText, type FieldProps } from './field-frame';
import { Icon, type IconName } from './icon';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...props
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, focused }}>
      {icon && <Icon name={icon} />}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </FieldFrame>
  );
}

export type FormFieldProps<
  Values extends FieldValues,
  Output,
> = TextFieldProps & FieldBinding<Values, Output>;

/** A text field bound to a `useApiForm` form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
