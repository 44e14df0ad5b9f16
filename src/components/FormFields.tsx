import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {translateIssue} from '../services/apiError';
import {Checkbox, type CheckboxProps} from './Checkbox';
import {ChipGroup, type ChipGroupProps} from './ChipGroup';
import {Select, type SelectProps} from './Select';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';
import {TextField, type TextFieldProps} from './TextField';

// The kit's inputs, bound to react-hook-form.

interface Binding<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values, unknown, FieldValues>;
  name: Name;
  /** Called after the user changes the value. */
  onValueChange?: (value: FieldPathValue<Values, Name>) => void;
}

type BoundProps<Props, Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useBinding<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
}: Binding<Values, Name>) {
  const {field, fieldState} = useController({control, name});

  function onChange(value: unknown) {
    field.onChange(value);
    onValueChange?.(value as FieldPathValue<Values, Name>);
  }

  return {...field, onChange, error: fieldState.error && translateIssue(fieldState.error.message)};
}

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundProps<TextFieldProps, Values, Name>) {
  const {value, onChange, onBlur, ref, error} = useBinding({control, name, onValueChange});
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundProps<SelectProps<FieldPathValue<Values, Name>>, Values, Name>) {
  const {value, onChange, error} = useBinding({control, name, onValueChange});
  return <Select {...inputProps} value={value} onChange={onChange} error={error} />;
}

export function FormChipGroup<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundProps<ChipGroupProps<FieldPathValue<Values, Name>>, Values, Name>) {
  const {value, onChange, error} = useBinding({control, name, onValueChange});
  return <ChipGroup {...inputProps} value={value} onChange={onChange} error={error} />;
}

export function FormCheckbox<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundProps<CheckboxProps, Values, Name>) {
  const {value, onChange, error} = useBinding({control, name, onValueChange});
  return <Checkbox {...inputProps} value={value} onChange={onChange} error={error} />;
}

export function FormSwitchRow<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundProps<SwitchRowProps, Values, Name>) {
  const {value, onChange} = useBinding({control, name, onValueChange});
  return <SwitchRow {...inputProps} value={value} onChange={onChange} />;
}
