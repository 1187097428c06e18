import { sql, type RawBuilder } from 'kysely';

/** The right side of `in`, bound as one parameter however long `values` is. */
export function selectList<Value>(values: Value[]): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
