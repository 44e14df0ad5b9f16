import type {PlayedHand} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {formatChips} from '../../../utils/chips';
import {formatHandName, formatPotName} from '../../../utils/pokerNames';
import {CardRow} from './CardRow';
import {HandSection} from './HandSection';
import {getPlayerName} from './playerName';
import {sortBestFive} from './sortBestFive';

interface PotResultProps {
  hand: PlayedHand;
  pot: PlayedHand['pots'][number];
  potIndex: number;
}

export function PotResult({hand, pot, potIndex}: PotResultProps) {
  const {t} = useTranslation('history');
  return (
    <HandSection
      title={formatPotName(potIndex)}
      trailing={<Text weight="bold">{formatChips(pot.amount)}</Text>}>
      {pot.winners.map(winner => (
        <View key={winner.seatIndex} className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {getPlayerName(hand, winner.seatIndex)}
            </Text>
            <Text variant="caption" color="soft">
              {winner.hand ? formatHandName(winner.hand) : t('uncontested')}
              {pot.winners.length > 1 && ` · ${formatChips(winner.amount)}`}
            </Text>
          </View>
          {winner.hand && (
            <CardRow label={t('bestFive')} cards={sortBestFive(winner.hand)} cardWidth={26} />
          )}
        </View>
      ))}
    </HandSection>
  );
}
