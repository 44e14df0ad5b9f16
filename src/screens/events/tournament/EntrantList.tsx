import type {Entrant, EventSummary} from '@feltside/contract';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {QueryState} from '../../../components/QueryState';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useEntrants} from '../../../hooks/useTournaments';
import {openTable} from '../../../store/tableInView';
import {formatChips, formatSignedChips} from '../../../utils/chips';
import {formatPlayerName} from '../../../utils/playerNames';

/** The row of a player who is still in opens their table. */
function EntrantRow({entrant, isRunning}: {entrant: Entrant; isRunning: boolean}) {
  const {t} = useTranslation('tournaments');
  const {rank, table, stack, place, prize, photoUrl, isMe} = entrant;
  const name = formatPlayerName(entrant.name);
  const status = table ? t('table', {number: table.number}) : t('out');
  return (
    <ListRow
      leading={
        <>
          {(table !== null || place !== null) && (
            <Text variant="label" weight="semibold" color="soft" className="min-w-5 text-center">
              {rank}
            </Text>
          )}
          <Avatar name={name} photoUrl={photoUrl} size={36} />
        </>
      }
      title={isMe ? t('ownName', {name}) : name}
      subtitle={isRunning ? status : undefined}
      trailing={
        <>
          {table && <Text weight="bold">{formatChips(stack)}</Text>}
          {prize > 0 && (
            <Text weight="bold" color="success">
              {formatSignedChips(prize)}
            </Text>
          )}
        </>
      }
      onPress={table ? () => openTable(table.id) : undefined}
    />
  );
}

export function EntrantList({event}: {event: EventSummary}) {
  const {t} = useTranslation('tournaments');
  const entrantsQuery = useEntrants(event.id);
  return (
    <QueryState
      query={entrantsQuery}
      skeleton={<SkeletonList rowCount={3} />}
      empty={<Banner icon={People} message={t('noEntrants')} />}>
      {entrants => (
        <Card padding="rows" testID="entrants">
          {entrants.map(entrant => (
            <EntrantRow
              key={entrant.index}
              entrant={entrant}
              isRunning={event.status === 'running'}
            />
          ))}
          {entrantsQuery.hasNextPage && (
            <Button
              variant="text"
              label={t('showMore')}
              loading={entrantsQuery.isFetchingNextPage}
              onPress={entrantsQuery.fetchNextPage}
            />
          )}
        </Card>
      )}
    </QueryState>
  );
}
