import {useNavigation} from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {QueryState} from '../../../components/QueryState';
import {Section} from '../../../components/Section';
import {Skeleton} from '../../../components/Skeleton';
import {useWallets} from '../../../hooks/useWallets';
import {MyClubRow} from './MyClubRow';

export function MyClubsSection() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  return (
    <Section title={t('clubs.title')}>
      <Card padding="rows">
        <QueryState
          query={walletsQuery}
          skeleton={<Skeleton className="my-2.5 h-10 rounded-field" />}>
          {wallets => wallets.map(wallet => <MyClubRow key={wallet.club.id} wallet={wallet} />)}
        </QueryState>
        <ListRow
          title={t('clubs.create')}
          icon={Add}
          requiresConnection
          onPress={() => navigation.navigate('CreateClub')}
        />
      </Card>
    </Section>
  );
}
