import fc from 'fast-check';
import {expect, test} from 'vitest';
import {drawSeatPositions} from './drawSeatPositions';

const playerLists = fc.integer({min: 1, max: 60}).map(length => [...Array(length).keys()]);
const tableSizes = fc.integer({min: 2, max: 10});

function getSeatKey({tableNumber, seatNumber}) {
  return `${tableNumber}/${seatNumber}`;
}

test('every player gets a seat that nobody else has', () => {
  const takenSeatLists = fc.uniqueArray(
    fc.record({
      tableNumber: fc.integer({min: 1, max: 4}),
      seatNumber: fc.integer({min: 1, max: 10}),
    }),
    {selector: getSeatKey},
  );
  fc.assert(
    fc.property(playerLists, takenSeatLists, tableSizes, (players, takenSeats, seatsPerTable) => {
      const drawnSeats = drawSeatPositions(players, takenSeats, seatsPerTable);
      const seatKeys = new Set([...takenSeats, ...drawnSeats].map(getSeatKey));
      expect(new Set(drawnSeats.map(seat => seat.player))).toEqual(new Set(players));
      expect(seatKeys.size).toBe(takenSeats.length + players.length);
    }),
    {seed: 1},
  );
});

test('a full draw balances the fewest tables that hold the field', () => {
  fc.assert(
    fc.property(playerLists, tableSizes, (players, seatsPerTable) => {
      const playerCounts = [];
      for (const {tableNumber} of drawSeatPositions(players, [], seatsPerTable)) {
        playerCounts[tableNumber - 1] = (playerCounts[tableNumber - 1] ?? 0) + 1;
      }
      expect(playerCounts).toHaveLength(Math.ceil(players.length / seatsPerTable));
      expect(Math.max(...playerCounts) - Math.min(...playerCounts)).toBeLessThanOrEqual(1);
    }),
    {seed: 1},
  );
});
