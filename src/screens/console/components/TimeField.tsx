import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field, type FieldProps} from '../../../components/Field';
import {PickerField} from '../../../components/PickerField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatTimeOfDay} from '../../../utils/dates';

function listTwoDigitSteps(length: number, step: number): string[] {
  return Array.from({length}, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitSteps(24, 1);
const MINUTES = listTwoDigitSteps(12, 5);

interface OptionGridProps {
  label: string;
  options: string[];
  value: string;
  formatOption: (option: string) => string;
  onChange: (option: string) => void;
}

function OptionGrid({label, options, value, formatOption, onChange}: OptionGridProps) {
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-field bg-ground p-1">
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={`min-h-11 grow basis-[16%] items-center justify-center rounded-full ${option === value ? 'bg-ink' : ''}`}>
            <Text variant="detail" weight="medium" color={option === value ? 'ground' : 'ink'}>
              {formatOption(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({value, onChange, ...fieldProps}: TimeFieldProps) {
  const {t} = useTranslation(['console', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  const valueLabel = formatTimeOfDay(value);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Clock}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={closeSheet} title={fieldProps.label} subtitle={valueLabel}>
        <OptionGrid
          label={t('pickers.hour')}
          options={HOURS}
          value={hour}
          formatOption={option => formatTimeOfDay(`${option}:00`).replace(':00', '')}
          onChange={option => onChange(`${option}:${minute}`)}
        />
        <OptionGrid
          label={t('pickers.minute')}
          options={MINUTES}
          value={minute}
          formatOption={option => `:${option}`}
          onChange={option => onChange(`${hour}:${option}`)}
        />
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
