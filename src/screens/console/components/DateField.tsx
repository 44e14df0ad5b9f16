import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import moment from 'moment';
import {useState} from 'react';
import DateTimePicker, {type DatePickerBaseProps, type DateType} from 'react-native-ui-datepicker';
import type {FieldProps} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {PickerField} from '../../../components/PickerField';
import {Sheet} from '../../../components/Sheet';
import {useLanguage} from '../../../hooks/useLanguage';
import {useTheme} from '../../../theme/ThemeScope';
import {formatDay} from '../../../utils/dates';

const DATE_FORMAT = 'YYYY-MM-DD';
/** The club's date can be behind the device's, but not behind the date at this offset. */
const EARLIEST_UTC_OFFSET = '-12:00';

const CALENDAR_ICONS = {
  IconPrev: <Icon icon={ArrowLeft2} />,
  IconNext: <Icon icon={ArrowRight2} />,
};

function useCalendarStyles(): DatePickerBaseProps['styles'] {
  const {colors} = useTheme();
  const label = {fontFamily: 'Poppins-Medium', fontSize: 15, color: colors.ink};
  const heading = {...label, fontFamily: 'Poppins-SemiBold', fontSize: 16};
  const arrow = {width: 44, height: 44, alignItems: 'center', justifyContent: 'center'} as const;
  return {
    month_selector_label: heading,
    year_selector_label: heading,
    button_prev: arrow,
    button_next: arrow,
    weekday_label: {...label, fontSize: 12, color: colors.soft},
    day: {borderRadius: 16},
    day_label: label,
    today: {borderWidth: 1, borderColor: colors.soft},
    selected: {backgroundColor: colors.ink},
    selected_label: {color: colors.ground},
    disabled_label: {opacity: 0.35},
  };
}

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange: (value: string) => void;
}

/** Picks a date from today on. */
export function DateField({value, onChange, ...fieldProps}: DateFieldProps) {
  const language = useLanguage();
  const styles = useCalendarStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate({date}: {date: DateType}) {
    onChange(moment(date?.valueOf()).format(DATE_FORMAT));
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
        <DateTimePicker
          mode="single"
          date={value}
          minDate={moment().utcOffset(EARLIEST_UTC_OFFSET).format(DATE_FORMAT)}
          onChange={selectDate}
          locale={language}
          firstDayOfWeek={moment.localeData().firstDayOfWeek()}
          disableMonthPicker
          disableYearPicker
          components={CALENDAR_ICONS}
          styles={styles}
        />
      </Sheet>
    </>
  );
}
