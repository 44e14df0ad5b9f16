import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Field, getInputBoxClasses, type FieldProps} from './Field';
import {Icon, type Glyph} from './Icon';
import {TextInput, type TextInputProps} from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: Glyph;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={getInputBoxClasses({hasError: !!error, isFocused})}>
        {icon && <Icon icon={icon} color="soft" size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
