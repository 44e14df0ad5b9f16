import type {Seat} from '@feltside/poker';
import type {LiveTable} from '../../../store/tables';
import type {OpenPanel} from '../panels/usePanel';

export interface ControlsProps {
  table: LiveTable;
  openPanel: OpenPanel;
}

export interface SeatedControlsProps extends ControlsProps {
  seat: Seat;
}
