import {type GetRandomIndex, shuffleItems} from '../random';

/** Returns the seats of as few tables as hold everyone, with null for an empty seat. */
export function drawSeats<Entrant>(
  entrants: Entrant[],
  maxSeats: number,
  getRandomIndex: GetRandomIndex,
): (Entrant | null)[][] {
  const remaining = shuffleItems(entrants, getRandomIndex);
  const tableCount = Math.ceil(entrants.length / maxSeats);
  return Array.from({length: tableCount}, (_table, tableIndex) => {
    const players = remaining.splice(0, Math.ceil(remaining.length / (tableCount - tableIndex)));
    const seats = Array.from({length: maxSeats}, (_seat, index) => players[index] ?? null);
    return shuffleItems(seats, getRandomIndex);
  });
}
