import type {Hand, PreAction} from '@feltside/poker';
import {showErrorToast} from '../../../components/Toast';
import {useTapGuard} from '../../../hooks/useTapGuard';
import {sendBettingIntent} from '../../../store/tableBetting';
import type {LiveTable} from '../../../store/tables';
import {translateTable as t} from '../../../utils/translateTable';
import {ControlButton} from './ControlButton';
import {ActionRow, ControlMessage} from './ControlRow';
import {getCallLabelKey} from './getCallLabelKey';

interface PreActionRowProps {
  table: LiveTable;
  hand: Hand;
  preActions: PreAction[];
}

/** Each choice lies where the bet bar has the same action, and nothing lies where Raise will. */
export function PreActionRow({table, hand, preActions}: PreActionRowProps) {
  const {info, view, pendingIntent} = table;
  const selectedPreAction =
    pendingIntent?.type === 'setPreAction' ? pendingIntent.preAction : view.me?.preAction;
  // The second tap of a double tap would otherwise clear the choice.
  const isGuarded = useTapGuard(selectedPreAction?.type);

  function togglePreAction(preAction: PreAction) {
    sendBettingIntent({
      type: 'setPreAction',
      tableId: info.id,
      handNumber: hand.number,
      street: hand.street,
      preAction: preAction.type === selectedPreAction?.type ? null : preAction,
    }).catch(showErrorToast);
  }

  return (
    <ActionRow>
      {preActions.map(preAction => (
        <ControlButton
          key={preAction.type}
          role="checkbox"
          tone="quiet"
          label={t(
            preAction.type === 'call'
              ? getCallLabelKey(view, preAction.amount)
              : `bet.${preAction.type}`,
          )}
          amount={preAction.type === 'call' ? preAction.amount : undefined}
          isChecked={preAction.type === selectedPreAction?.type}
          isLocked={isGuarded}
          onPress={() => togglePreAction(preAction)}
        />
      ))}
      <ControlMessage message={t('bet.chooseAhead')} />
    </ActionRow>
  );
}
