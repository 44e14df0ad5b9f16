import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import moment from 'moment';
import {useState} from 'react';
import type {FieldProps} from '../../../components/Field';
import {PickerField} from '../../../components/PickerField';
import {Sheet} from '../../../components/Sheet';
import {formatDay} from '../../../utils/dates';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';

export function DateField({value, onChange, ...fieldProps}: FieldProps & MonthCalendarProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueLabel={formatDay(moment(value).valueOf())}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <MonthCalendar value={value} onChange={selectDate} />
      </Sheet>
    </>
  );
}
