import type {ClubReference} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ClubLogo} from '../../../components/ClubLogo';
import {ListRow} from '../../../components/ListRow';

export function SoleManagedClubs({clubs}: {clubs: ClubReference[]}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <Banner
        tone="danger"
        message={t('deletion.soleManager', {count: clubs.length})}
        className="mb-1 mt-3"
      />
      {clubs.map(club => (
        <ListRow
          key={club.id}
          title={club.name}
          subtitle={t('clubs.manage')}
          leading={<ClubLogo logoUrl={club.logoUrl} size={40} />}
          onPress={() => navigation.navigate('Console', {clubId: club.id})}
        />
      ))}
    </Card>
  );
}
