import {create} from 'zustand';

export const useOverlaysStore = create(() => ({openSheetCount: 0, openDialogCount: 0}));

/** Counts a modal sheet or a dialog as open until the returned function is called. */
export function registerOpenOverlay(countName: 'openSheetCount' | 'openDialogCount'): () => void {
  const addToCount = (change: number) =>
    useOverlaysStore.setState(counts => ({[countName]: counts[countName] + change}));
  addToCount(1);
  return () => addToCount(-1);
}
