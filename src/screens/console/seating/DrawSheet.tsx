import {chipInputSchema, MAX_LIVE_TABLE_SEATS, seatDrawSchema} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormChipGroup, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useDrawSeats} from '../../../hooks/useEventManagement';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {SubmitSection} from '../components/SubmitSection';
import {listSeatCountOptions} from '../listSeatCountOptions';

const DEFAULT_SEATS_PER_TABLE = 9;

const drawFormSchema = seatDrawSchema.extend({stack: chipInputSchema});

interface DrawSheetProps {
  eventId: string;
  dayIndex: number;
  dayLabel?: string;
  defaultStack: string;
  visible: boolean;
  onClose: () => void;
}

export function DrawSheet({
  eventId,
  dayIndex,
  dayLabel,
  defaultStack,
  visible,
  onClose,
}: DrawSheetProps) {
  const {t} = useTranslation(['console', 'bookings']);
  const drawSeats = useDrawSeats(eventId, dayIndex);
  const form = useForm({
    resolver: zodResolver(drawFormSchema),
    values: {seatsPerTable: DEFAULT_SEATS_PER_TABLE, stack: defaultStack},
  });
  const submission = useFormSubmit(form, async draw => {
    const {seatedCount} = await drawSeats.mutateAsync(draw);
    const message =
      seatedCount === 0 ? t('seating.allSeated') : t('seating.drawn', {count: seatedCount});
    showToast({tone: 'success', message});
    onClose();
  });

  return (
    <Sheet visible={visible} onClose={onClose} title={t('seating.draw')} subtitle={dayLabel}>
      <Text variant="label" weight="regular" color="soft">
        {t('seating.drawMessage')}
      </Text>
      <FormChipGroup
        control={form.control}
        name="seatsPerTable"
        label={t('seating.seatsPerTable')}
        options={listSeatCountOptions(MAX_LIVE_TABLE_SEATS)}
      />
      <FormTextField
        control={form.control}
        name="stack"
        label={t('bookings:seat.stack')}
        inputMode="numeric"
      />
      <SubmitSection label={t('seating.drawAndNotify')} submission={submission} />
    </Sheet>
  );
}
