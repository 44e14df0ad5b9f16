import {getMySeat, hasLiveHand, type Seat, type TableView} from '@feltside/poker';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {formatChips} from '../../../utils/chips';
import {useLeaveTable} from '../hooks/useLeaveTable';
import type {PanelProps} from './panelProps';

function getConsequence(view: TableView, seat: Seat) {
  if (view.settings.mode === 'tournament') {
    return 'tournament';
  }
  if (hasLiveHand(seat) && !view.hand?.result) {
    return seat.handStatus === 'all_in' || !view.hand?.turn ? 'allIn' : 'inHand';
  }
  return seat.stack > 0 ? 'cashOut' : 'noChips';
}

export function LeaveDialog({table, visible, onClose}: PanelProps) {
  const {t} = useTranslation('table');
  const {leaveTable, isSending} = useLeaveTable(table);
  const seat = getMySeat(table.view);
  return (
    seat && (
      <Dialog
        visible={visible}
        onClose={onClose}
        title={t('leave.title', {table: table.info.name})}
        message={t(`leave.messages.${getConsequence(table.view, seat)}`, {
          amount: formatChips(seat.stack),
        })}>
        <Button
          variant="danger"
          label={t('leave.confirm')}
          loading={isSending}
          onPress={leaveTable}
        />
        <Button variant="text" label={t('leave.stay')} onPress={onClose} />
      </Dialog>
    )
  );
}
