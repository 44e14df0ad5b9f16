import {sql} from 'drizzle-orm';
import type {TestServer} from './testServer';

/** Searches every column of every table, ignoring case. Returns the `table.column` of each match. */
export async function findColumnsContaining(server: TestServer, texts: string[]) {
  const {database} = server.context;
  const {rows: tables} = await database.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const patterns = sql.param(texts.map(text => `%${text}%`));
  const columnNames = [];
  for (const {tablename} of tables) {
    const {rows} = await database.execute(sql`
      SELECT DISTINCT cell.key
      FROM ${sql.identifier(tablename)} AS source, jsonb_each_text(to_jsonb(source)) AS cell
      WHERE cell.value ILIKE ANY (${patterns}::text[])
    `);
    columnNames.push(...rows.map(({key}) => `${tablename}.${key}`));
  }
  return columnNames.sort();
}
