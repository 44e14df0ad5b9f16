import {create} from 'zustand';

export const useSheetsStore = create(() => ({openSheetCount: 0}));

/** Counts a modal sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (change: number) =>
    useSheetsStore.setState(({openSheetCount}) => ({openSheetCount: openSheetCount + change}));
  addToCount(1);
  return () => addToCount(-1);
}
