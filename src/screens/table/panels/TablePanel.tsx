import {getBuyInRange, listSeats} from '@feltside/poker';
import {BuyInSheet} from '../../../components/BuyInSheet';
import {InviteSheet} from '../../../components/InviteSheet';
import {RequestChipsSheet} from '../../../components/RequestChipsSheet';
import type {LiveTable} from '../../../store/tables';
import {AddChipsSheet} from './AddChipsSheet';
import {HistorySheet} from './HistorySheet';
import {LeaveDialog} from './LeaveDialog';
import {TurnReminder} from './TurnReminder';
import type {Panel} from './usePanel';

interface TablePanelProps {
  table: LiveTable;
  panel: Panel;
  onClose: () => void;
}

export function TablePanel({table, panel, onClose}: TablePanelProps) {
  const {info, view} = table;
  const panelProps = {visible: panel.isOpen, onClose};
  switch (panel.name) {
    case 'addChips':
      return <AddChipsSheet {...panelProps} table={table} />;
    case 'history':
      return <HistorySheet {...panelProps} table={table} />;
    case 'invite':
      return (
        <InviteSheet {...panelProps} target={{type: 'table', id: info.id}}>
          <TurnReminder table={table} onReturn={onClose} />
        </InviteSheet>
      );
    case 'leave':
      return <LeaveDialog {...panelProps} table={table} />;
    case 'requestChips':
      return (
        <RequestChipsSheet
          {...panelProps}
          clubId={info.club.id}
          defaultAmount={getBuyInRange(view.settings).max}
        />
      );
    case 'sit':
      return (
        <BuyInSheet
          {...panelProps}
          table={{...info, ...view.settings, seatsTaken: listSeats(view).length}}
          seatIndex={panel.seatIndex}
        />
      );
  }
}
