import {BOARD_SIZE, isMyTurn} from '@feltside/poker';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {LiveTable} from '../../../store/tables';
import {useFeltLayout} from '../hooks/useFeltLayout';
import {useCardMotion} from '../hooks/useCardMotion';
import {MIN_FELT_HEIGHT} from '../layout/metrics';
import type {OpenPanel} from '../panels/usePanel';
import {CardFan} from './CardFan';
import {ChipMotion} from './ChipMotion';
import {ExtraTimeButton, SoundButton} from './CornerButtons';
import {DealerButton} from './DealerButton';
import {FeltCaption} from './FeltCaption';
import {FeltSurface} from './FeltSurface';
import {MyCards} from './MyCards';
import {OpponentCardBacks} from './OpponentCardBacks';
import {PotLabel} from './PotLabel';
import {getPresentedPot} from './presentedPot';
import {Seats} from './Seats';
import {Slot} from './Slot';
import {TurnRing} from './TurnRing';

/** It stays mounted when `table` becomes another table, which keeps a switch cheap. */
export function Felt({table, openPanel}: {table: LiveTable; openPanel: OpenPanel}) {
  const {info, view} = table;
  const {hand} = view;
  const {layout, onLayout} = useFeltLayout(table);
  const {isAnimated, dealKey} = useCardMotion(table);
  const winningCards = getPresentedPot(view)?.winners.flatMap(
    winner => winner.hand?.bestFive ?? [],
  );
  const cardProps = {highlightedCards: winningCards?.length ? winningCards : null, isAnimated};

  return (
    <View testID="felt" style={styles.felt} onLayout={onLayout} onTouchStart={Keyboard.dismiss}>
      <FeltSurface {...layout.surface} />
      <PotLabel view={view} layout={layout} />
      <CardFan
        testID="board"
        cards={hand?.board ?? []}
        capacity={BOARD_SIZE}
        rect={layout.board}
        {...cardProps}
      />
      <FeltCaption view={view} club={info.club} layout={layout} />
      <OpponentCardBacks dealKey={dealKey} view={view} layout={layout} isAnimated={isAnimated} />
      {hand?.turn && <TurnRing turn={hand.turn} layout={layout} />}
      <Seats view={view} layout={layout} openPanel={openPanel} {...cardProps} />
      <DealerButton view={view} layout={layout} />
      <MyCards dealKey={dealKey} view={view} layout={layout} {...cardProps} />
      <ChipMotion key={info.id} tableId={info.id} layout={layout} />
      {hand?.turn && isMyTurn(view) && view.me?.isExtraTimeAvailable && (
        <Slot rect={layout.extraTimeButton}>
          <ExtraTimeButton
            key={info.id}
            tableId={info.id}
            handNumber={hand.number}
            turnNumber={hand.turn.number}
          />
        </Slot>
      )}
      <SoundButton {...layout.soundButton} />
    </View>
  );
}

const styles = StyleSheet.create({felt: {flex: 1, minHeight: MIN_FELT_HEIGHT}});
