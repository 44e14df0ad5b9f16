import {getMaxDayCount} from '@feltside/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useController, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/Field';
import {IconButton} from '../../../components/IconButton';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {translateIssue} from '../../../services/apiError';
import {formatEventDay} from '../../../utils/eventDays';
import {DateField} from '../components/DateField';
import {TimeField} from '../components/TimeField';
import {getTimeZoneCity} from '../getTimeZoneCity';
import {appendDay, removeLastDay, type EventFormState} from './eventFormValues';

interface DayFieldsProps {
  form: EventFormState;
  dayIndex: number;
  label: string;
}

function DayFields({form: {control}, dayIndex, label}: DayFieldsProps) {
  const {t} = useTranslation('console');
  const {field, fieldState} = useController({control, name: `days.${dayIndex}.startAt`});
  const [date = '', time = ''] = field.value.split('T');
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DateField
          label={label}
          value={date}
          onChange={newDate => field.onChange(`${newDate}T${time}`)}
          className="flex-[6]"
        />
        <TimeField
          label={t('pickers.time')}
          value={time}
          onChange={newTime => field.onChange(`${date}T${newTime}`)}
          className="flex-[5]"
        />
      </View>
      <FieldError error={fieldState.error && translateIssue(fieldState.error.message)} />
    </View>
  );
}

export function EventScheduleFields({form, timeZone}: {form: EventFormState; timeZone: string}) {
  const {t} = useTranslation('console');
  const {control} = form;
  const [mode, type] = useWatch({control, name: ['mode', 'type']});
  const {fields, replace} = useFieldArray({control, name: 'days'});
  const maxDayCount = getMaxDayCount({mode, type});
  const days = fields.slice(0, maxDayCount);
  if (maxDayCount === 0) {
    return <Banner message={t('editor.startsWhenFull')} />;
  }
  return (
    <Section title={t('editor.schedule')}>
      {days.map((day, dayIndex) => (
        <DayFields
          key={day.id}
          form={form}
          dayIndex={dayIndex}
          label={days.length > 1 ? formatEventDay(dayIndex, days.length) : t('pickers.date')}
        />
      ))}
      <Text variant="detail" color="soft">
        {mode === 'live'
          ? t('editor.clubTime', {city: getTimeZoneCity(timeZone)})
          : t('editor.deviceTime')}
      </Text>
      {maxDayCount > 1 && (
        <View className="flex-row gap-2">
          <Button
            label={t('editor.addDay')}
            icon={Add}
            variant="outline"
            size="small"
            className="flex-1"
            disabled={days.length === maxDayCount}
            onPress={() => replace(appendDay(form.getValues('days')))}
          />
          {days.length > 1 && (
            <IconButton
              icon={Trash}
              label={t('editor.removeDay')}
              onPress={() => replace(removeLastDay(form.getValues('days')))}
            />
          )}
        </View>
      )}
    </Section>
  );
}
