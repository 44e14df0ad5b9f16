import {useState} from 'react';
import type {LiveTable} from '../../../store/tables';

export interface CardMotion {
  /** Whether the table's latest change happened in view, and so is not a switch or a snapshot. */
  isAnimated: boolean;
  /** A key for hole cards. It changes with each deal in view, and every table opens on the same one. */
  dealKey: string;
}

export function useCardMotion({info, view, lastEvents}: LiveTable): CardMotion {
  const current = {tableId: info.id, version: view.version, handNumber: view.hand?.number};
  const [opened, setOpened] = useState(current);
  if (opened.tableId !== current.tableId) {
    setOpened(current);
  }
  return {
    isAnimated: current.version > opened.version && lastEvents.length > 0,
    dealKey: current.handNumber === opened.handNumber ? 'opened' : `hand ${current.handNumber}`,
  };
}
