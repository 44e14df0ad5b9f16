import {MIN_SEATS} from '@feltside/poker';
import type {Option} from '../../types/option';

export function listSeatCountOptions(maxSeats: number): Option<number>[] {
  const seatCounts = Array.from(
    {length: maxSeats - MIN_SEATS + 1},
    (_, index) => MIN_SEATS + index,
  );
  return seatCounts.map(value => ({value, label: String(value)}));
}
