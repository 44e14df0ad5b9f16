import {UNSTARTED_STATUSES, type Tournament} from '@feltside/contract';
import {MIN_ENTRANTS, type PrizeBand} from '@feltside/poker';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatChips} from '../../../utils/chips';
import {formatPlace} from '../../../utils/places';

function formatBand({firstPlace, lastPlace}: PrizeBand): string {
  return [...new Set([firstPlace, lastPlace])].map(formatPlace).join(' – ');
}

export function PrizeList({tournament: {event, prizePool, prizes}}: {tournament: Tournament}) {
  const {t} = useTranslation('tournaments');
  if (prizePool === 0) {
    return <Banner icon={Cup} message={t('noPrizes')} />;
  }
  const canGrow = event.type === 'tournament' && UNSTARTED_STATUSES.includes(event.status);
  const entrantCount = Math.max(MIN_ENTRANTS, event.seatsTaken);
  return (
    <Card padding="rows">
      <ListRow
        icon={Cup}
        title={t('prizePool')}
        trailing={<Text variant="heading">{formatChips(prizePool)}</Text>}
      />
      {prizes.map(band => (
        <DetailRow
          key={band.firstPlace}
          label={formatBand(band)}
          value={formatChips(band.amount)}
        />
      ))}
      {canGrow && (
        <Text variant="detail" color="soft" className="border-t border-line py-3">
          {t('prizesGrow', {entrantCount})}
        </Text>
      )}
    </Card>
  );
}
