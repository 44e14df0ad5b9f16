import {
  chipInputSchema,
  integerInputSchema,
  seatInputSchema,
  type EventBooking,
} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {showErrorToast} from '../../../components/Toast';
import {useAssignSeat, useClearSeat} from '../../../hooks/useEventManagement';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {findSeat} from '../../../utils/bookings';
import {SubmitSection} from '../components/SubmitSection';

const seatFormSchema = z.object({
  tableNumber: integerInputSchema.pipe(seatInputSchema.shape.tableNumber),
  seatNumber: integerInputSchema.pipe(seatInputSchema.shape.seatNumber),
  stack: chipInputSchema,
});

interface SeatSheetProps {
  booking: EventBooking;
  dayIndex: number;
  dayLabel?: string;
  defaultStack: string;
  visible: boolean;
  onClose: () => void;
}

export function SeatSheet({
  booking,
  dayIndex,
  dayLabel,
  defaultStack,
  visible,
  onClose,
}: SeatSheetProps) {
  const {t} = useTranslation(['console', 'bookings']);
  const seatKey = {bookingId: booking.id, dayIndex};
  const assignSeat = useAssignSeat(seatKey);
  const clearSeat = useClearSeat();
  const seat = findSeat(booking, dayIndex);
  const form = useForm({resolver: zodResolver(seatFormSchema)});
  const submission = useFormSubmit(form, values => assignSeat.mutateAsync(values).then(onClose));
  const fieldProps = {
    control: form.control,
    inputMode: 'numeric',
    selectTextOnFocus: true,
  } as const;

  useEffect(() => {
    if (visible) {
      form.reset({
        tableNumber: String(seat?.tableNumber ?? ''),
        seatNumber: String(seat?.seatNumber ?? ''),
        stack: String(seat?.stack ?? defaultStack),
      });
    }
  }, [form, visible, seat, defaultStack]);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('seating.assign')}
      subtitle={[booking.player.displayName, dayLabel].filter(Boolean).join(' · ')}
      isDirty={form.formState.isDirty}>
      <View className="flex-row gap-3">
        <FormTextField
          {...fieldProps}
          name="tableNumber"
          label={t('bookings:seat.table')}
          className="flex-1"
        />
        <FormTextField
          {...fieldProps}
          name="seatNumber"
          label={t('bookings:seat.seat')}
          className="flex-1"
        />
      </View>
      <FormTextField {...fieldProps} name="stack" label={t('bookings:seat.stack')} />
      <SubmitSection label={t('seating.saveAndNotify')} submission={submission} />
      {seat && (
        <Button
          label={t('seating.clear')}
          variant="text"
          loading={clearSeat.isPending}
          requiresConnection
          onPress={() => clearSeat.mutateAsync(seatKey).then(onClose, showErrorToast)}
        />
      )}
    </Sheet>
  );
}
