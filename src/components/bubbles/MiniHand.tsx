import type {Card} from '@feltside/poker';
import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {CARD_COLORS} from '../../theme/palettes';
import type {BubbleVariant} from '../../utils/bubbleLayout';
import {CARD_FACE_SIZE, getCardOutline} from '../../utils/cardFace';
import {computeMiniHandLayout} from '../../utils/miniHandLayout';
import type {SeatStatus} from '../../utils/seatSummary';
import {sortHoleCards} from '../../utils/sortHoleCards';
import {CardSymbols} from '../CardSymbols';
import {PlayingCardsGlyph} from '../glyphs';
import {Icon} from '../Icon';

const CARD_WIDTHS = {
  full: {pair: 23, grid: 14},
  compact: {pair: 15, grid: 11.5},
};
const DIMMED_STATUSES: SeatStatus[] = ['folded', 'lost', 'away', 'rebuy', 'reconnecting'];

interface MiniHandProps {
  cards: Card[];
  status: SeatStatus;
  variant: BubbleVariant;
}

/** Hole cards that fit a bubble. They share one Svg, because each Svg adds to a frame's cost. */
export const MiniHand = memo(function MiniHandView({cards, status, variant}: MiniHandProps) {
  const widths = CARD_WIDTHS[variant];
  if (cards.length === 0) {
    return <Icon icon={PlayingCardsGlyph} color="soft" size={widths.pair + 4} />;
  }
  const scale = (cards.length === 2 ? widths.pair : widths.grid) / CARD_FACE_SIZE.width;
  const {width, height, origins} = computeMiniHandLayout(cards.length);
  const outlines = origins.map(getCardOutline).join('');
  return (
    <Svg
      aria-hidden
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      viewBox={`0 0 ${width} ${height}`}>
      <Path d={outlines} fill={CARD_COLORS.face} />
      {sortHoleCards(cards).map((card, index) => (
        <CardSymbols key={index} card={card} variant="mini" origin={origins[index]} />
      ))}
      {DIMMED_STATUSES.includes(status) && <Path d={outlines} fill={CARD_COLORS.dimming} />}
    </Svg>
  );
});
