import type {Tournament} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {useTournamentLevel} from '../../../hooks/useTournamentLevel';
import {openTable} from '../../../store/tableInView';
import {formatChips} from '../../../utils/chips';
import {formatPlace} from '../../../utils/places';
import {formatBlinds} from '../../../utils/stakes';

export function TournamentProgress({tournament}: {tournament: Tournament}) {
  const {t} = useTranslation(['tournaments', 'events']);
  const {event, myEntry, remainingCount} = tournament;
  const {number, stakes, countdown} = useTournamentLevel(tournament);
  const myTable = myEntry?.table;
  return (
    <>
      {myTable && <Button label={t('events:goToTable')} onPress={() => openTable(myTable.id)} />}
      <Card padding="rows">
        <DetailRow label={t('level', {number})} value={formatBlinds(stakes)} />
        {countdown !== null && <DetailRow label={t('nextLevel')} value={countdown} />}
        <DetailRow
          label={t('playersLeft')}
          value={t('partOfTotal', {part: remainingCount, total: event.seatsTaken})}
        />
        {myTable && (
          <DetailRow
            label={t('yourRank')}
            value={`${formatPlace(myEntry.rank)} · ${formatChips(myEntry.stack)}`}
          />
        )}
      </Card>
    </>
  );
}
