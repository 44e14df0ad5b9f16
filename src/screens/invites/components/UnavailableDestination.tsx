import type {ClubReference, InviteDestination} from '@feltside/contract';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useInviteNavigation} from '../hooks/useInviteNavigation';
import {InviteHeading} from './InviteHeading';
import {InviteLayout} from './InviteLayout';
import {OtherTables} from './OtherTables';

const ICONS = {
  table_full: Profile2User,
  table_closed: Lock1,
  event_finished: Flag,
  event_cancelled: CalendarRemove,
};

interface UnavailableDestinationProps {
  reason: keyof typeof ICONS;
  destination: Exclude<InviteDestination, {type: 'club'}>;
  club: ClubReference;
}

export function UnavailableDestination({reason, destination, club}: UnavailableDestinationProps) {
  const {t} = useTranslation('invites');
  const {openClub, openDestination} = useInviteNavigation();
  const {name} = destination.type === 'table' ? destination.table : destination.event;
  const canWatchTable = reason === 'table_full';

  const actions = (
    <>
      {canWatchTable && (
        <Button
          label={t('actions.watchTable')}
          onPress={() => openDestination(destination, club.id)}
        />
      )}
      <Button
        label={t('actions.viewClub')}
        variant={canWatchTable ? 'text' : 'filled'}
        onPress={() => openClub(club.id)}
      />
      {destination.type === 'event' && (
        <Button
          label={t('actions.viewEvent')}
          variant="text"
          onPress={() => openDestination(destination, club.id)}
        />
      )}
    </>
  );

  return (
    <InviteLayout actions={actions}>
      <InviteHeading
        logoUrl={club.logoUrl}
        status={{icon: ICONS[reason], color: 'soft'}}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`, {name, clubName: club.name})}
      />
      <OtherTables clubId={club.id} />
    </InviteLayout>
  );
}
