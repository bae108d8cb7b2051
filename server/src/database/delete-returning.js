// Deletes the matching rows, and gives the value that each had in one column.
export async function deleteReturning(manager, entity, where, column) {
  const { raw: rows } = await manager
    .createQueryBuilder()
    .delete()
    .from(entity)
    .where(where)
    .returning(column)
    .execute();
  return rows.map((row) => row[column]);
}
