import type {TableSummary} from '@feltside/contract';

type PlayRow = ({type: 'club'} & TableSummary['club']) | ({type: 'table'} & TableSummary);

/** Lists each club, followed by its tables. */
export function groupTablesByClub(tables: TableSummary[]): PlayRow[] {
  const clubsById = new Map(tables.map(({club}) => [club.id, club]));
  return [...clubsById.values()].flatMap((club): PlayRow[] => [
    {type: 'club', ...club},
    ...tables
      .filter(table => table.club.id === club.id)
      .map((table): PlayRow => ({type: 'table', ...table})),
  ]);
}
