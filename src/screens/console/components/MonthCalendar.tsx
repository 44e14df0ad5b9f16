import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DateTimePicker, {type DatePickerBaseProps} from 'react-native-ui-datepicker';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../hooks/useLanguage';
import {FONT_STYLES} from '../../../theme/fonts';
import {useTheme} from '../../../theme/ThemeScope';

const DATE_FORMAT = 'YYYY-MM-DD';
/** The club's date can be behind the device's, but not behind the date at this offset. */
const EARLIEST_UTC_OFFSET = '-12:00';

function useCalendarStyles(): DatePickerBaseProps['styles'] {
  const {colors} = useTheme();
  const label = {...FONT_STYLES.medium, fontSize: 15, color: colors.ink};
  return {
    weekday_label: {...label, fontSize: 12, color: colors.soft},
    day: {borderRadius: 16},
    day_label: label,
    today: {borderWidth: 1, borderColor: colors.soft},
    selected: {backgroundColor: colors.ink},
    selected_label: {color: colors.ground},
    disabled_label: {opacity: 0.35},
  };
}

export interface MonthCalendarProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange: (value: string) => void;
}

/** Picks a date from today on. The header replaces the library's, whose labels are English only. */
export function MonthCalendar({value, onChange}: MonthCalendarProps) {
  const {t} = useTranslation('console');
  const language = useLanguage();
  const styles = useCalendarStyles();
  const [month, setMonth] = useState(() => moment(value).startOf('month'));
  const earliestDate = moment(moment().utcOffset(EARLIEST_UTC_OFFSET).format(DATE_FORMAT));

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ArrowLeft2}
          label={t('pickers.previousMonth')}
          disabled={!month.isAfter(earliestDate)}
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <Text variant="subheading" aria-live="polite">
          {month.format(t('pickers.monthFormat'))}
        </Text>
        <IconButton
          icon={ArrowRight2}
          label={t('pickers.nextMonth')}
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <DateTimePicker
        // A mounted picker drops a new `month` when `year` changes in the same render.
        key={month.valueOf()}
        mode="single"
        month={month.month()}
        year={month.year()}
        date={month.isSame(value, 'month') ? value : undefined}
        minDate={moment.max(earliestDate, month).format(DATE_FORMAT)}
        onChange={({date}) => onChange(moment(date?.valueOf()).format(DATE_FORMAT))}
        locale={language}
        firstDayOfWeek={moment.localeData().firstDayOfWeek()}
        hideHeader
        styles={styles}
      />
    </View>
  );
}
