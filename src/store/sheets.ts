import {create} from 'zustand';

export const useSheetsStore = create(() => ({openSheetCount: 0, openDialogCount: 0}));

/** Counts a modal sheet or a dialog as open until the returned function is called. */
export function registerOpenOverlay(countName: 'openSheetCount' | 'openDialogCount'): () => void {
  const addToCount = (change: number) =>
    useSheetsStore.setState(counts => ({[countName]: counts[countName] + change}));
  addToCount(1);
  return () => addToCount(-1);
}
