import {hasLiveHand, type Seat, type Turn} from '@feltside/poker';
import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PALETTES} from '../../../theme/palettes';
import {formatChips, formatChipsWithin} from '../../../utils/chips';
import {formatPlayerName} from '../../../utils/playerNames';
import {translateTable as t} from '../../../utils/translateTable';
import type {SeatLayout} from '../layout/feltLayout';
import {getBottom} from '../layout/rect';
import {ChipAmount} from './ChipAmount';
import {FeltText} from './FeltText';
import {SeatAvatar} from './SeatAvatar';
import {getSeatStatus} from './seatStatus';
import {SeatTag} from './SeatTag';
import {Slot} from './Slot';

interface PlayerSeatProps {
  seat: Seat;
  layout: SeatLayout;
  scale: number;
  isMe: boolean;
  /** Null unless it is this seat's turn. */
  turn: Turn | null;
  /** The seat's share of the pot on display. */
  wonAmount: number;
  isHandRunning: boolean;
}

function getBetAlignment({row, inward}: SeatLayout) {
  if (row === 'top' || row === 'bottom') {
    return 'center';
  }
  return inward > 0 ? 'flex-start' : 'flex-end';
}

export const PlayerSeat = memo(function PlayerSeatView({
  seat,
  layout,
  scale,
  isMe,
  turn,
  wonAmount,
  isHandRunning,
}: PlayerSeatProps) {
  const status = getSeatStatus(seat, {isActing: turn !== null, hasWon: wonAmount > 0});
  const isHighlighted = status === 'turn' || status === 'won';
  const isInactive = isHandRunning ? !hasLiveHand(seat) : seat.state !== 'active';
  const name = isMe ? t('seat.you') : formatPlayerName(seat.name);
  const description = [
    name,
    t('chips', {count: seat.stack, amount: formatChips(seat.stack)}),
    status && t(`seat.statuses.${status}`),
    seat.bet > 0 && t('seat.bet', {amount: formatChips(seat.bet)}),
  ];
  const {avatar, plate, tag} = layout;
  const columnFrame = {left: plate.left, top: avatar.top, width: plate.width};
  const plateFrame = {
    height: plate.height,
    marginTop: plate.top - getBottom(avatar),
    marginBottom: tag.top - getBottom(plate),
  };
  // Only the column has a position, so a seat that moves re-renders neither its avatar nor its tag.
  return (
    <>
      <View cssInterop={false} style={[styles.column, columnFrame]}>
        <SeatAvatar
          size={avatar.width}
          name={seat.name}
          photoUrl={seat.photoUrl}
          isInactive={isInactive}
        />
        <View
          cssInterop={false}
          accessible
          role="group"
          aria-label={description.filter(Boolean).join(', ')}
          style={[styles.plate, isHighlighted && styles.highlightedPlate, plateFrame]}>
          <FeltText size={9.5 * scale} weight="medium" color="soft" style={styles.name}>
            {name}
          </FeltText>
          <FeltText size={11.5 * scale} weight="bold" color={isInactive ? 'soft' : 'ink'}>
            {formatChipsWithin(seat.stack, 7)}
          </FeltText>
        </View>
        {status && (
          <SeatTag
            status={status}
            deadline={turn?.deadline ?? seat.deadline}
            wonAmount={wonAmount}
            height={tag.height}
            scale={scale}
          />
        )}
      </View>
      {seat.bet > 0 && (
        <Slot aria-hidden rect={layout.bet} style={{alignItems: getBetAlignment(layout)}}>
          <ChipAmount amount={seat.bet} scale={scale} />
        </Slot>
      )}
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  column: {position: 'absolute', alignItems: 'center'},
  plate: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: PALETTES.dark.line,
    backgroundColor: PALETTES.dark.ground,
  },
  highlightedPlate: {borderColor: PALETTES.dark.accent},
  name: {marginBottom: -2},
});
