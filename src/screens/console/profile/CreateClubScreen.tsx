import type {ClubProfile, Profile} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useProfile} from '../../../hooks/useAccount';
import type {ScreenProps} from '../../../types/navigation';
import {ClubEditor} from './ClubEditor';

function createBlankProfile(user: Profile | null): ClubProfile {
  return {
    name: '',
    logoId: null,
    country: user?.country ?? '',
    address: '',
    location: null,
    phone: '',
    hours: {},
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    isPrivate: true,
    currency: user?.currency ?? '',
    paymentLink: '',
  };
}

export function CreateClubScreen({navigation}: ScreenProps<'CreateClub'>) {
  const {t} = useTranslation('console');
  const user = useProfile();
  const [clubId] = useState(() => createUuid());
  return (
    <ClubEditor
      clubId={clubId}
      profile={createBlankProfile(user)}
      title={t('createClub')}
      submitLabel={t('profile.create')}
      onSaved={() => navigation.replace('Console', {clubId})}
    />
  );
}
