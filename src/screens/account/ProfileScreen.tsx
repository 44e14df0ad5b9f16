import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useUser} from '../../hooks/useAccount';
import {AccountSection} from './components/AccountSection';
import {DisplaySection} from './components/DisplaySection';
import {MyClubsSection} from './components/MyClubsSection';
import {ProfileCard} from './components/ProfileCard';
import {TableSettingsSection} from './components/TableSettingsSection';

export function ProfileScreen() {
  const {t} = useTranslation();
  const user = useUser();
  if (!user?.profile) {
    return null;
  }
  return (
    <Screen title={t('tabs.profile')}>
      <ProfileCard email={user.email} profile={user.profile} />
      <MyClubsSection />
      <TableSettingsSection />
      <DisplaySection profile={user.profile} />
      <AccountSection />
    </Screen>
  );
}
