import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({error}: {error: string | undefined}) {
  useAnnouncement(error);
  return error ? (
    <Text role="alert" variant="detail" color="danger">
      {error}
    </Text>
  ) : null;
}

/** Places a label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color="soft">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {!!hint && !error && (
        <Text variant="detail" color="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The classes of the box around a text field's or a select's value. */
export function getInputBoxClasses({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused: boolean;
}): string {
  const validBorder = isFocused ? 'border-link' : 'border-soft/40';
  return `min-h-[52px] flex-row items-center gap-2.5 rounded-field border bg-card px-4 ${hasError ? 'border-danger' : validBorder}`;
}
