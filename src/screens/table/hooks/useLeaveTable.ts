import {getMySeat} from '@feltside/poker';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import {navigationRef} from '../../../services/navigationRef';
import {getTableIdInView} from '../../../store/tableInView';
import {getLiveTable, type LiveTable} from '../../../store/tables';
import {formatChips} from '../../../utils/chips';
import {useIntent} from './useIntent';

/** Gives up the seat, and returns to the previous screen once the server has accepted. */
export function useLeaveTable({info, view}: LiveTable) {
  const {t} = useTranslation('table');
  const {send, isSending} = useIntent();

  async function leaveTable() {
    const stack = getMySeat(view)?.stack ?? 0;
    if (!(await send({type: 'leave', tableId: info.id}))) {
      return;
    }
    if (getLiveTable(info.id)?.view.me?.isLeaving) {
      showToast({message: t('leave.pending')});
    } else if (view.settings.mode === 'cash' && stack > 0) {
      showToast({tone: 'success', message: t('leave.cashedOut', {amount: formatChips(stack)})});
    }
    if (getTableIdInView() === info.id) {
      navigationRef.goBack();
    }
  }

  return {leaveTable, isSending};
}
