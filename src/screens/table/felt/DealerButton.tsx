import type {TableView} from '@feltside/poker';
import {StyleSheet} from 'react-native';
import {CARD_COLORS} from '../../../theme/palettes';
import {formatPlayerName} from '../../../utils/playerNames';
import {translateTable as t} from '../../../utils/translateTable';
import {findSeatLayout, type FeltLayout} from '../layout/feltLayout';
import {FeltText} from './FeltText';
import {Slot} from './Slot';

export function DealerButton({view, layout}: {view: TableView; layout: FeltLayout}) {
  const rect = findSeatLayout(layout, view.buttonIndex)?.dealerButton;
  const seat = view.seats[view.buttonIndex];
  // An opponent's shown cards can take the button's position.
  const isCovered = !!seat?.shownCards && seat.seatIndex !== view.me?.seatIndex;
  if (!view.hand || !rect || isCovered) {
    return null;
  }
  const name = seat ? formatPlayerName(seat.name) : t('emptySeat.name');
  return (
    <Slot
      accessible
      role="img"
      aria-label={t('dealerButton', {name})}
      rect={rect}
      style={styles.button}>
      <FeltText size={10 * layout.scale} weight="bold" color="on-accent">
        D
      </FeltText>
    </Slot>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: 999,
    backgroundColor: CARD_COLORS.face,
    boxShadow: `0 1px 3px ${CARD_COLORS.edge}`,
  },
});
