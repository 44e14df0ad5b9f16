import {useState} from 'react';
import type {LiveTable} from '../../../store/tables';

/** Whether the table's latest change happened in view, and so is not a switch or a snapshot. */
export function useIsLiveUpdate({info, view, lastEvents}: LiveTable): boolean {
  const [opened, setOpened] = useState({tableId: info.id, version: view.version});
  if (opened.tableId !== info.id) {
    setOpened({tableId: info.id, version: view.version});
    return false;
  }
  return view.version > opened.version && lastEvents.length > 0;
}
