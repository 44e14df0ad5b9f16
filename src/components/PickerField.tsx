import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import {useTranslation} from 'react-i18next';
import {Field, getInputBoxClasses, type FieldProps} from './Field';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  icon?: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows a chosen value and opens its picker on a press. */
export function PickerField({
  valueLabel,
  icon = ArrowDown2,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const {t} = useTranslation();
  const text = valueLabel ?? t('actions.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        className={getInputBoxClasses({hasError: !!fieldProps.error, isFocused: false})}>
        <Text
          variant="subheading"
          weight="regular"
          color={valueLabel ? 'ink' : 'soft'}
          numberOfLines={1}
          className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} color="soft" size={18} />
      </Touchable>
    </Field>
  );
}
