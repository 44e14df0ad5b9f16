import type {TableSummary} from '@feltside/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {showErrorToast} from '../../../components/Toast';
import {useCloseCashTable} from '../../../hooks/useCashTables';
import {useConfirm} from '../../../hooks/useConfirm';
import {useManagedClub} from '../../../hooks/useManagedClub';
import {useOpenTables} from '../../../hooks/useOpenTables';
import {openTable} from '../../../store/tableInView';
import type {ScreenProps} from '../../../types/navigation';
import {formatStakes} from '../../../utils/stakes';

function ManagedTableCard({table}: {table: TableSummary}) {
  const {t} = useTranslation(['console', 'play']);
  const confirm = useConfirm();
  const closeTable = useCloseCashTable();
  const {seatsTaken, maxSeats} = table;

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: t('tables.close.title', {tableName: table.name}),
      message: t('tables.close.message'),
      confirmLabel: t('tables.close.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await closeTable.mutateAsync(table.id).catch(showErrorToast);
    }
  }

  return (
    <Card padding="rows">
      <ListRow
        icon={PlayingCardsGlyph}
        title={table.name}
        subtitle={`${formatStakes(table)}\n${t('play:tables.seatsTaken', {seatsTaken, maxSeats})}`}
        onPress={() => openTable(table.id)}
      />
      <Button
        label={t('tables.close.action')}
        variant="tonal"
        size="small"
        className="mb-3"
        loading={closeTable.isPending}
        requiresConnection
        onPress={confirmClosing}
      />
    </Card>
  );
}

export function ClubTablesScreen({route, navigation}: ScreenProps<'ClubTables'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const clubQuery = useManagedClub(clubId);
  const tablesQuery = useOpenTables();
  const createAction = {
    label: t('tables.newTitle'),
    onPress: () => navigation.navigate('OpenTable', {clubId}),
  };
  return (
    <Screen
      title={t('tables.title')}
      subtitle={clubQuery.data?.name}
      scroll={false}
      actions={clubQuery.data && <IconButton {...createAction} icon={Add} variant="filled" />}>
      <QueryState query={clubQuery}>
        {() => (
          <PagedList
            query={tablesQuery}
            items={tablesQuery.data?.filter(table => table.club.id === clubId)}
            keyExtractor={table => table.id}
            renderItem={table => <ManagedTableCard key={table.id} table={table} />}
            empty={
              <EmptyState
                icon={PlayingCardsGlyph}
                title={t('tables.emptyTitle')}
                message={t('tables.emptyMessage')}
                action={createAction}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
