/** Runs `sql` on a sqlite-wasm database and returns its rows as objects. */
export function selectRows(database, sql, values) {
  const columnNames = [];
  const bind = values?.length ? values : undefined;
  // The library's own object mode reads every column's name again for each row.
  const rows = database.exec({
    sql,
    bind,
    columnNames,
    rowMode: "array",
    returnValue: "resultRows",
  });
  return Array.from(rows, (row) =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
}
