import sql from "sql-template-tag";

/** Returns a subquery of `values` that uses one variable at any length. */
export function selectValues(values) {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** iOS binds numbers as REAL, which FTS5 does not use to seek a rowid. */
export function castInteger(value) {
  return sql`CAST(${value} AS INTEGER)`;
}
