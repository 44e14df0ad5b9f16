import {hasEventEnded, type EventSummary} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {InviteSheet} from '../../../components/InviteSheet';
import {showErrorToast} from '../../../components/Toast';
import {useConfirm} from '../../../hooks/useConfirm';
import {useCancelEvent} from '../../../hooks/useEventManagement';

const GRID_BUTTON = {variant: 'outline', size: 'small', className: 'grow basis-2/5'} as const;

function CancelEventButton({event}: {event: EventSummary}) {
  const {t} = useTranslation('console');
  const confirm = useConfirm();
  const cancelEvent = useCancelEvent();

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('events.cancel.title', {eventName: event.name}),
      message: t(`events.cancel.message.${event.mode}`),
      confirmLabel: t('events.cancel.action'),
      cancelLabel: t('events.cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await cancelEvent
        .mutateAsync({clubId: event.club.id, eventId: event.id})
        .catch(showErrorToast);
    }
  }

  return (
    <Button
      {...GRID_BUTTON}
      variant="danger"
      label={t('events.cancel.action')}
      loading={cancelEvent.isPending}
      requiresConnection
      onPress={confirmCancellation}
    />
  );
}

export function EventActions({event}: {event: EventSummary}) {
  const {t} = useTranslation(['console', 'events']);
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const params = {eventId: event.id};
  const isCurrent = !hasEventEnded(event);
  const isLive = event.mode === 'live';
  const isEditable = isCurrent && (isLive || event.status !== 'running');
  return (
    <View className="flex-row flex-wrap gap-2">
      {isCurrent && isLive && (
        <Button
          icon={People}
          label={t('seating.title')}
          className="w-full"
          onPress={() => navigation.navigate('Seating', params)}
        />
      )}
      {isEditable && (
        <Button
          {...GRID_BUTTON}
          icon={Edit2}
          label={t('events.edit')}
          onPress={() => navigation.navigate('EditEvent', params)}
        />
      )}
      <Button
        {...GRID_BUTTON}
        icon={Copy}
        label={t('events.duplicate')}
        onPress={() => navigation.navigate('DuplicateEvent', params)}
      />
      {isCurrent && (
        <>
          <Button
            {...GRID_BUTTON}
            icon={Export}
            label={t('events:share')}
            onPress={() => setIsSharing(true)}
          />
          <CancelEventButton event={event} />
        </>
      )}
      <InviteSheet
        target={{type: 'event', id: event.id}}
        visible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </View>
  );
}
