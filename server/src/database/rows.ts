import {RequestError} from '../requestError';

/** For statements that always return a row, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** For look-ups by a client's id. `description` names the row, such as `Club ${clubId}`. */
export function requireRow<Row>(rows: Row[], description: string): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new RequestError('not_found', `${description} was not found`);
  }
  return row;
}
