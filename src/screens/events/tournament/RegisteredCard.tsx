import type {EventSummary} from '@feltside/contract';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {showErrorToast} from '../../../components/Toast';
import {useConfirm} from '../../../hooks/useConfirm';
import {useUnregister} from '../../../hooks/useTournaments';

export function RegisteredCard({event}: {event: EventSummary}) {
  const {t} = useTranslation('tournaments');
  const confirm = useConfirm();
  const unregister = useUnregister();
  const missingCount = event.seatsTotal - event.seatsTaken;

  async function confirmUnregistration() {
    const isConfirmed = await confirm({
      title: t('unregister.title'),
      message: t(event.buyIn > 0 ? 'unregister.refund' : 'unregister.free'),
      confirmLabel: t('unregister.action'),
      cancelLabel: t('unregister.keep'),
    });
    if (isConfirmed) {
      await unregister.mutateAsync(event.id).catch(showErrorToast);
    }
  }

  return (
    <Card padding="rows">
      <ListRow
        leading={<Icon icon={TickCircle} color="success" size={36} bold />}
        title={t('registered.title')}
        subtitle={
          event.type === 'sitgo'
            ? t('registered.waiting', {count: missingCount})
            : t('registered.scheduled')
        }
      />
      <Button
        variant="tonal"
        label={t('unregister.action')}
        loading={unregister.isPending}
        requiresConnection
        onPress={confirmUnregistration}
        className="mb-3"
      />
    </Card>
  );
}
