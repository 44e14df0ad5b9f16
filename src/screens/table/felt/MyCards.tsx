import {findBestHand, getMySeat, hasLiveHand, type Card, type TableView} from '@feltside/poker';
import {useMemo} from 'react';
import {View} from 'react-native';
import {PALETTES} from '../../../theme/palettes';
import {formatHandName} from '../../../utils/pokerNames';
import {sortHoleCards} from '../../../utils/sortHoleCards';
import type {CardMotion} from '../hooks/useCardMotion';
import type {FeltLayout} from '../layout/feltLayout';
import {getOffset} from '../layout/rect';
import {CardFan} from './CardFan';
import {FeltPill} from './FeltPill';
import {Slot} from './Slot';

interface MyCardsProps extends CardMotion {
  view: TableView;
  layout: FeltLayout;
  highlightedCards: Card[] | null;
}

/** The user's hole cards, with the name of the hand that they make. Folded cards stay, dimmed. */
export function MyCards({view, layout, highlightedCards, isAnimated, dealKey}: MyCardsProps) {
  const {myCards, myHandName, scale} = layout;
  const {game} = view.settings;
  const seat = getMySeat(view);
  const cards = view.me?.cards;
  const board = view.hand?.board;
  const bestHand = useMemo(
    () => (cards?.length && board ? findBestHand(game, cards, board) : null),
    [game, cards, board],
  );
  if (!seat || !cards || !bestHand) {
    return null;
  }
  const isLive = hasLiveHand(seat);
  return (
    <>
      <CardFan
        key={dealKey}
        testID="my-cards"
        cards={sortHoleCards(cards)}
        rect={myCards}
        highlightedCards={isLive ? highlightedCards : []}
        isAnimated={isAnimated}
        dealOrigin={getOffset(myCards, layout.board)}
      />
      {isLive && (
        <Slot rect={myHandName} style={{alignItems: 'flex-start'}}>
          <View className="h-full max-w-full items-center" style={{minWidth: myCards.width}}>
            <FeltPill
              height={myHandName.height}
              size={10 * scale}
              backgroundColor={PALETTES.dark.line}>
              {formatHandName(bestHand)}
            </FeltPill>
          </View>
        </Slot>
      )}
    </>
  );
}
