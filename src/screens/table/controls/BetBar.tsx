import type {LegalActions, PlayerAction} from '@feltside/poker';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {showErrorToast} from '../../../components/Toast';
import {useKeyboardTapGuard} from '../../../hooks/useTapGuard';
import {usePlatform} from '../../../platform/PlatformContext';
import {sendBettingIntent} from '../../../store/tableBetting';
import type {LiveTable} from '../../../store/tables';
import {translateTable as t} from '../../../utils/translateTable';
import {ControlButton} from './ControlButton';
import {ActionRow} from './ControlRow';
import {FoldDialog} from './FoldDialog';
import {getCallLabelKey} from './getCallLabelKey';
import {resolveRaiseAmount} from './raiseAmount';

interface BetBarProps {
  table: LiveTable;
  legalActions: LegalActions;
  /** The turn on display. The server refuses an action that names any other. */
  turn: {handNumber: number; turnNumber: number};
}

export function BetBar({table, legalActions, turn}: BetBarProps) {
  const {haptics} = usePlatform();
  const [isConfirmingFold, setIsConfirmingFold] = useState(false);
  const {callAmount, raise, isOpeningBet} = legalActions;
  const pendingType = table.pendingIntent?.type === 'act' ? table.pendingIntent.action.type : null;
  const isGuarded = useKeyboardTapGuard(isConfirmingFold ? 'dialog' : 'bar');
  const isLocked = isGuarded || pendingType !== null || table.isStale;
  const amount = resolveRaiseAmount(raise, table.typedAmount);
  const passiveType = callAmount === 0 ? 'check' : 'call';
  const raiseKey = amount.to === undefined ? 'bet.raise' : 'bet.raiseTo';
  const raiseLabel = t(isOpeningBet ? 'bet.bet' : raiseKey);

  function submitAction(action: PlayerAction) {
    setIsConfirmingFold(false);
    Keyboard.dismiss();
    haptics.trigger('selection');
    sendBettingIntent({type: 'act', tableId: table.info.id, ...turn, action}).catch(showErrorToast);
  }

  return (
    <>
      <ActionRow>
        <ControlButton
          tone="danger"
          label={t('bet.fold')}
          isLocked={isLocked}
          isBusy={pendingType === 'fold'}
          onPress={() =>
            callAmount === 0 ? setIsConfirmingFold(true) : submitAction({type: 'fold'})
          }
        />
        <ControlButton
          label={t(callAmount === 0 ? 'bet.check' : getCallLabelKey(table.view, callAmount))}
          amount={callAmount || undefined}
          isLocked={isLocked}
          isBusy={pendingType === passiveType}
          onPress={() => submitAction({type: passiveType})}
        />
        <ControlButton
          testID="raise-button"
          tone={amount.to ? 'accent' : 'neutral'}
          label={raise && amount.to === raise.allInTo ? t('bet.allIn') : raiseLabel}
          amount={amount.to}
          disabled={amount.to === undefined}
          isLocked={isLocked}
          isBusy={pendingType === 'raise'}
          onPress={() => amount.to && submitAction({type: 'raise', to: amount.to})}
        />
      </ActionRow>
      {isConfirmingFold && (
        <FoldDialog
          isGuarded={isGuarded}
          onChoose={submitAction}
          onClose={() => setIsConfirmingFold(false)}
        />
      )}
    </>
  );
}
