import type { Database } from './database';

type Orm = Database['orm'];

/**
 * Returns a getter that calls `prepareQuery` once for each `orm`. Drizzle takes longer to build a
 * wide query than SQLite takes to run it, which adds up in the queries that every save repeats.
 */
export function definePreparedQuery<Query>(prepareQuery: (orm: Orm) => Query): (orm: Orm) => Query {
  const queriesByOrm = new WeakMap<Orm, Query>();
  return (orm) => {
    const query = queriesByOrm.get(orm) ?? prepareQuery(orm);
    queriesByOrm.set(orm, query);
    return query;
  };
}
