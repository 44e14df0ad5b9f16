import type {Tournament} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Text} from '../../../components/Text';
import {formatBlinds} from '../../../utils/stakes';

export function LevelList({tournament: {levels, levelMinutes}}: {tournament: Tournament}) {
  const {t} = useTranslation('tournaments');
  return (
    <Card padding="rows">
      <Text variant="detail" color="soft" className="border-b border-line py-3">
        {t('levelsHint', {count: levelMinutes})}
      </Text>
      {levels.map((stakes, index) => (
        <DetailRow
          key={stakes.bigBlind}
          label={t('level', {number: index + 1})}
          value={formatBlinds(stakes)}
        />
      ))}
    </Card>
  );
}
