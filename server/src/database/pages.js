import { idField } from '@hanip/rules';
import { Any } from 'typeorm';
import * as z from 'zod';

export const PAGE_SIZE = 20;
// The extra row tells whether there is another page.
export const ROWS_FOR_PAGE = PAGE_SIZE + 1;

// A cursor is the last row's time or distance, and its id. So a list that changes between two pages
// repeats no row, and the last page by time costs no more than the first.
function cursorField(pattern, read) {
  const lastRow = z
    .string()
    .regex(pattern, 'Expected the nextCursor of a page')
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([z.string().transform(Number), idField]))
    .transform(read);
  return z.preprocess((cursor) => cursor || undefined, lastRow.optional());
}

export const cursorSchema = cursorField(/^\d{1,13}_[^_]+$/, ([time, id]) => ({
  cursorTime: new Date(time),
  cursorId: id,
}));

export const distanceCursorSchema = cursorField(
  /^\d{1,3}(\.\d+)?(e-\d\d?)?_[^_]+$/,
  ([distance, id]) => ({ distance, id }),
);

// For a prepared statement, which can't leave its cursor's condition out.
export const FIRST_PAGE = {
  cursorTime: 'infinity',
  cursorId: '00000000-0000-0000-0000-000000000000',
};

// Narrows a newest-first query for readPage() to a value that may have many of the table's rows,
// such as a busy shop. With `=`, the planner may look for them in the index of all rows by time, and
// read the whole table to learn that a page is the last. Sorting by a list of one value leaves it
// only the index that starts with that column.
export function narrowTo(query, column, value) {
  return query.andWhere({ [column]: Any([value]) }).orderBy(`${query.alias}.${column}`, 'DESC');
}

// Takes a query builder, because find() with both `take` and `relations` costs a second query.
export async function readPage(query, { newestBy, oldestFirst, cursor, present }) {
  const time = `${query.alias}.${newestBy}`;
  const id = `${query.alias}.id`;
  const [after, direction] = oldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  if (cursor) query.andWhere(`(${time}, ${id}) ${after} (:cursorTime, :cursorId)`, cursor);

  const rows = await query
    .addOrderBy(time, direction)
    .addOrderBy(id, direction)
    .limit(ROWS_FOR_PAGE)
    .getMany();
  return toPage(rows, { newestBy, present });
}

export function toPage(rows, { newestBy, present }) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return {
    items: items.map((item) => present(item)),
    nextCursor: rows.length > PAGE_SIZE ? `${last[newestBy].getTime()}_${last.id}` : null,
  };
}
