import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BuyInTable} from '../../components/BuyInForm';
import {BuyInSheet} from '../../components/BuyInSheet';
import {EmptyState} from '../../components/EmptyState';
import {EnterInviteButton} from '../../components/EnterInviteButton';
import {PlayingCardsGlyph} from '../../components/glyphs';
import {OpenInAppBar} from '../../components/OpenInAppBar';
import {OpenTableCard} from '../../components/OpenTableCard';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {useOpenTables} from '../../hooks/useOpenTables';
import {useRegistrations} from '../../hooks/useTournaments';
import {openTable} from '../../store/tableInView';
import {ClubBalanceHeading} from './components/ClubBalanceHeading';
import {MyRegistrations} from './components/MyRegistrations';
import {MySeats} from './components/MySeats';
import {groupTablesByClub} from './groupTablesByClub';

function NoOpenTables() {
  const {t} = useTranslation('play');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={PlayingCardsGlyph}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
      }}
    />
  );
}

export function PlayScreen() {
  const {t} = useTranslation();
  const tablesQuery = useOpenTables();
  const seatedTableIds = useSeatedTableIds();
  // A tournament that has started is listed among the seats.
  const registrations = useRegistrations('upcoming').data?.filter(({table}) => !table) ?? [];
  const hasOwnGames = seatedTableIds.length + registrations.length > 0;
  const [buyIn, setBuyIn] = useState<{table: BuyInTable; visible: boolean} | null>(null);

  return (
    <Screen title={t('tabs.play')} scroll={false}>
      <PagedList
        query={tablesQuery}
        header={
          <>
            <OpenInAppBar />
            {seatedTableIds.length > 0 && <MySeats tableIds={seatedTableIds} />}
            {registrations.length > 0 && <MyRegistrations registrations={registrations} />}
            <EnterInviteButton />
          </>
        }
        items={groupTablesByClub(tablesQuery.data ?? [])}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={row =>
          row.type === 'club' ? (
            <ClubBalanceHeading club={row} />
          ) : (
            <OpenTableCard
              table={row}
              isSeated={seatedTableIds.includes(row.id)}
              onSit={() => setBuyIn({table: row, visible: true})}
            />
          )
        }
        empty={!hasOwnGames && <NoOpenTables />}
      />
      {buyIn && (
        <BuyInSheet
          {...buyIn}
          onClose={() => setBuyIn({...buyIn, visible: false})}
          onSeated={() => openTable(buyIn.table.id)}
        />
      )}
    </Screen>
  );
}
