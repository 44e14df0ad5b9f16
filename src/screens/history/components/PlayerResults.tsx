import type {PlayedHand} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {sortHoleCards} from '../../../utils/sortHoleCards';
import {CardRow} from './CardRow';
import {HandSection} from './HandSection';
import {NetAmount} from './NetAmount';
import {getPlayerName} from './playerName';

/** Everyone's result, with the cards that the user is allowed to see. */
export function PlayerResults({hand}: {hand: PlayedHand}) {
  const {t} = useTranslation('history');
  return (
    <HandSection title={t('players')}>
      {hand.players.map(({seatIndex, cards, net}) => {
        const name = getPlayerName(hand, seatIndex);
        return (
          <View key={seatIndex} className="flex-row items-center gap-2">
            <View accessible className="flex-1">
              <Text variant="detail" numberOfLines={1}>
                {seatIndex === hand.buttonIndex ? t('onButton', {name}) : name}
              </Text>
              <NetAmount variant="detail" amount={net} />
            </View>
            {cards && <CardRow label={name} cards={sortHoleCards(cards)} cardWidth={22} />}
          </View>
        );
      })}
    </HandSection>
  );
}
