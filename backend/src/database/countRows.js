/** `query` is a select query without columns. */
export async function countRows(query) {
  const { rowCount } = await query.select((builder) => builder.fn.countAll().as('rowCount')).executeTakeFirst();
  return rowCount;
}
