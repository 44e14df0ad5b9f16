import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components/Sheet';
import {getSessionId} from '../../../store/tables';
import {HandHistory} from '../../history/components/HandHistory';
import type {PanelProps} from './panelProps';
import {TurnReminder} from './TurnReminder';

export function HistorySheet({table, visible, onClose}: PanelProps) {
  const {t} = useTranslation('history');
  const sessionId = getSessionId(table);
  return (
    <Sheet size="tall" visible={visible} onClose={onClose} title={t('title')}>
      <TurnReminder table={table} onReturn={onClose} className="mx-5 mb-3" />
      {!!sessionId && <HandHistory sessionId={sessionId} ScrollContainer={BottomSheetScrollView} />}
    </Sheet>
  );
}
