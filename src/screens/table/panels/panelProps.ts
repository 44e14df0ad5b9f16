import type {LiveTable} from '../../../store/tables';

export interface PanelProps {
  table: LiveTable;
  visible: boolean;
  onClose: () => void;
}
