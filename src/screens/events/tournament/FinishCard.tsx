import type {TournamentEntry} from '@feltside/contract';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {describeFinish} from '../../../utils/places';

export function FinishCard({entry}: {entry: TournamentEntry | null}) {
  if (!entry?.place) {
    return null;
  }
  const {title, message} = describeFinish(entry.place, entry.prize);
  const hasWon = entry.place === 1 || entry.prize > 0;
  return (
    <Card padding="rows">
      <ListRow
        leading={
          <Icon icon={hasWon ? Cup : Flag} color={hasWon ? 'warning' : 'soft'} size={36} bold />
        }
        title={title}
        subtitle={message}
      />
    </Card>
  );
}
