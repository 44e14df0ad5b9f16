import type {PlayedHand} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {ThemeScope} from '../../../theme/ThemeScope';
import {sortHoleCards} from '../../../utils/sortHoleCards';
import {formatStakes} from '../../../utils/stakes';
import {CardRow} from './CardRow';
import {NetAmount} from './NetAmount';

/** The board, the user's cards and their result, on a patch of felt. */
export function HandOverview({hand}: {hand: PlayedHand}) {
  const {t} = useTranslation('history');
  const me = hand.players.find(player => player.isMe);
  return (
    <ThemeScope scheme="dark" className="overflow-hidden rounded-card bg-felt-edge">
      <View className="items-center gap-2 bg-felt/40 px-4 pb-4 pt-3">
        <Text variant="caption" className="text-center">
          {t('handNumber', {number: hand.number})} · {formatStakes(hand)}
        </Text>
        {hand.board.length > 0 ? (
          <CardRow label={t('board')} cards={hand.board} cardWidth={46} />
        ) : (
          <Text variant="label">{t('noFlop')}</Text>
        )}
      </View>
      {me?.cards && (
        <View className="flex-row items-center justify-between gap-2 px-4 py-3">
          <CardRow
            label={t('myCards')}
            cards={sortHoleCards(me.cards)}
            cardWidth={me.cards.length > 4 ? 26 : 38}
          />
          <View accessible testID="hand-result" className="shrink items-end">
            <Text variant="caption">{t('myResult')}</Text>
            <NetAmount variant="heading" amount={me.net} />
          </View>
        </View>
      )}
    </ThemeScope>
  );
}
