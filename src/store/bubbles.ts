import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Point} from '../types/point';
import {assignSlots, type BubbleSlots} from '../utils/bubbleSlots';
import {onSessionEnd} from './session';

interface BubblesState {
  slots: BubbleSlots;
  /** Where the player dropped each bubble, by slot index. */
  droppedCenters: Record<number, Point>;
}

export const useBubblesStore = create<BubblesState>()(
  persist((): BubblesState => ({slots: [], droppedCenters: {}}), {
    name: 'feltside.bubbles',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

onSessionEnd(() => useBubblesStore.setState(useBubblesStore.getInitialState()));

export function setBubbleTables(tableIds: string[]): void {
  useBubblesStore.setState(({slots}) => ({slots: assignSlots(slots, tableIds)}));
}

export function dropBubble(slotIndex: number, center: Point): void {
  useBubblesStore.setState(({droppedCenters}) => ({
    droppedCenters: {...droppedCenters, [slotIndex]: center},
  }));
}

export function resetBubblePositions(): void {
  useBubblesStore.setState({droppedCenters: {}});
}
