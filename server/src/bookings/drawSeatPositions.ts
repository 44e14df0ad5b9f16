import {randomInt} from 'node:crypto';

interface SeatPosition {
  tableNumber: number;
  seatNumber: number;
}

interface DrawTable {
  tableNumber: number;
  playerCount: number;
  freeSeatNumbers: number[];
}

function removeRandomItem<Item>(items: Item[]): Item {
  const [item] = items.splice(randomInt(items.length), 1);
  if (item === undefined) {
    throw new RangeError('items must not contain undefined');
  }
  return item;
}

/** The tables in use, and as many of the lowest unused numbers as `playerCount` players need. */
function listTables(
  taken: SeatPosition[],
  playerCount: number,
  seatsPerTable: number,
): DrawTable[] {
  const tableNumbers = new Set(taken.map(seat => seat.tableNumber));
  for (let tableNumber = 1; tableNumbers.size * seatsPerTable < playerCount; tableNumber += 1) {
    tableNumbers.add(tableNumber);
  }
  const seatNumbers = Array.from({length: seatsPerTable}, (_, index) => index + 1);
  return [...tableNumbers].map(tableNumber => {
    const takenNumbers = taken
      .filter(seat => seat.tableNumber === tableNumber)
      .map(seat => seat.seatNumber);
    const freeSeatNumbers = seatNumbers.filter(number => !takenNumbers.includes(number));
    return {tableNumber, playerCount: takenNumbers.length, freeSeatNumbers};
  });
}

/** Takes the players in random order, and gives each a random free seat at the emptiest table. */
export function drawSeatPositions<Player>(
  players: Player[],
  taken: SeatPosition[],
  seatsPerTable: number,
): (SeatPosition & {player: Player})[] {
  const tables = listTables(taken, taken.length + players.length, seatsPerTable);
  const remainingPlayers = [...players];
  return players.map(() => {
    const table = tables.reduce((emptiest, candidate) =>
      candidate.playerCount < emptiest.playerCount ? candidate : emptiest,
    );
    table.playerCount += 1;
    return {
      player: removeRandomItem(remainingPlayers),
      tableNumber: table.tableNumber,
      seatNumber: removeRandomItem(table.freeSeatNumbers),
    };
  });
}
