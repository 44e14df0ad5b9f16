import {WEEKDAYS, type ClubProfile, type OpeningHours, type Weekday} from '@feltside/contract';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FormSelect} from '../../../components/FormFields';
import {Section} from '../../../components/Section';
import {SwitchRow} from '../../../components/SwitchRow';
import {formatWeekday} from '../../../utils/dates';
import {TimeField} from '../components/TimeField';
import {useTimeZoneOptions} from './useTimeZoneOptions';

type DayHours = OpeningHours[Weekday];

const DEFAULT_HOURS = {open: '18:00', close: '02:00'};

interface WeekdayRowProps {
  weekday: Weekday;
  hours: DayHours;
  suggestedHours: DayHours;
  onChange: (hours: DayHours) => void;
}

function WeekdayRow({weekday, hours, suggestedHours, onChange}: WeekdayRowProps) {
  const {t} = useTranslation('console');
  const name = formatWeekday(weekday);
  return (
    <View role="group" aria-label={name}>
      <SwitchRow
        label={name}
        value={hours !== undefined}
        onChange={isOpen => onChange(isOpen ? suggestedHours : undefined)}
      />
      {hours && (
        <View className="flex-row gap-2 pb-3">
          {(['open', 'close'] as const).map(boundary => (
            <TimeField
              key={boundary}
              label={t(`profile.hours.${boundary}`)}
              value={hours[boundary]}
              onChange={time => onChange({...hours, [boundary]: time})}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function HoursFields({control}: {control: Control<ClubProfile>}) {
  const {t} = useTranslation('console');
  const timeZoneOptions = useTimeZoneOptions(useWatch({control, name: 'timeZone'}));
  const {field} = useController({control, name: 'hours'});
  const suggestedHours = Object.values(field.value).at(-1) ?? DEFAULT_HOURS;

  function setDayHours(weekday: Weekday, hours: DayHours) {
    const {[weekday]: previousHours, ...otherDays} = field.value;
    field.onChange(hours ? {...otherDays, [weekday]: hours} : otherDays);
  }

  return (
    <Section title={t('profile.hours.title')}>
      <FormSelect
        control={control}
        name="timeZone"
        label={t('profile.timeZone')}
        options={timeZoneOptions}
        searchable
      />
      <Card padding="rows">
        {WEEKDAYS.map(weekday => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            hours={field.value[weekday]}
            suggestedHours={suggestedHours}
            onChange={hours => setDayHours(weekday, hours)}
          />
        ))}
      </Card>
    </Section>
  );
}
