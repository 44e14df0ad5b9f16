import {useCallback, useState} from 'react';

type PanelName = 'addChips' | 'history' | 'invite' | 'leave' | 'requestChips' | 'sit';

export interface Panel {
  name: PanelName;
  /** The empty seat that was tapped. */
  seatIndex?: number;
  /** A closed panel stays mounted, for its closing animation. */
  isOpen: boolean;
}

export type OpenPanel = (name: PanelName, seatIndex?: number) => void;

/** The sheet or dialog over a table. It belongs to that table, so a switch removes it. */
export function usePanel(tableId: string) {
  const [panel, setPanel] = useState<Panel | null>(null);
  const [panelTableId, setPanelTableId] = useState(tableId);
  if (panelTableId !== tableId) {
    setPanelTableId(tableId);
    setPanel(null);
  }
  const openPanel = useCallback<OpenPanel>(
    (name, seatIndex) => setPanel({name, seatIndex, isOpen: true}),
    [],
  );
  // A sheet also reports its dismissal late, when another panel may have replaced it.
  const closePanel = () =>
    setPanel(current => (current && current === panel ? {...current, isOpen: false} : current));
  return {panel, openPanel, closePanel};
}
