import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ClubLogo} from '../../components/ClubLogo';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useManagedClub} from '../../hooks/useManagedClub';
import type {ScreenProps} from '../../types/navigation';
import {ClubSettingsMenu} from './components/ClubSettingsMenu';
import {ConsoleTiles} from './components/ConsoleTiles';

export function ConsoleScreen({route, navigation}: ScreenProps<'Console'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const clubQuery = useManagedClub(clubId);
  return (
    <Screen title={t('title')}>
      <QueryState query={clubQuery}>
        {club => (
          <>
            <Card padding="rows">
              <ListRow
                leading={<ClubLogo logoUrl={club.logoUrl} size={52} />}
                title={club.name}
                subtitle={t('menu.viewClub')}
                onPress={() => navigation.navigate('Club', {clubId})}
              />
            </Card>
            <ConsoleTiles club={club} />
            <ClubSettingsMenu club={club} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
