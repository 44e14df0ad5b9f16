import {useTranslation} from 'react-i18next';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {useManagedClub} from '../../../hooks/useManagedClub';
import type {ScreenProps} from '../../../types/navigation';
import {ClubEditor} from './ClubEditor';

export function ClubProfileScreen({route, navigation}: ScreenProps<'ClubProfile'>) {
  const {t} = useTranslation(['console', 'common']);
  const {clubId} = route.params;
  const clubQuery = useManagedClub(clubId);
  if (!clubQuery.data) {
    return (
      <Screen title={t('profile.title')}>
        <QueryState query={clubQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <ClubEditor
      clubId={clubId}
      profile={clubQuery.data.profile}
      title={t('profile.title')}
      submitLabel={t('common:actions.save')}
      onSaved={() => navigation.popTo('Console', {clubId})}
    />
  );
}
