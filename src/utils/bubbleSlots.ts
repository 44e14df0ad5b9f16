/** The table id in each bubble, or null for a slot that is not in use. */
export type BubbleSlots = readonly (string | null)[];

/**
 * Gives each of `tableIds` a slot. A table keeps the slot that it has, and a new one prefers a slot
 * that has just been vacated. So a switch swaps two tables, and no other bubble moves.
 */
export function assignSlots(slots: BubbleSlots, tableIds: readonly string[]): BubbleSlots {
  const newIds = tableIds.filter(tableId => !slots.includes(tableId));
  const takeNewId = () => newIds.shift() ?? null;
  const filledSlots = slots
    .map(tableId => (tableId === null || tableIds.includes(tableId) ? tableId : takeNewId()))
    .map(tableId => tableId ?? takeNewId());
  return [...filledSlots, ...newIds];
}
