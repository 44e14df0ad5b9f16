import type {Tournament} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {describeFinish} from '../../../utils/places';

export function FinishCard({entry}: {entry: Tournament['myEntry']}) {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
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
      <Button
        variant="tonal"
        label={t('title')}
        onPress={() => navigation.navigate('SessionHands', {sessionId: entry.sessionId})}
        className="mb-3"
      />
    </Card>
  );
}
