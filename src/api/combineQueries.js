/**
 * Joins query results into one for `QueryView`, whose data is an object with the same keys.
 * A skipped query is left out.
 */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName).filter(([, query]) => !query.isUninitialized);
  const queries = entries.map(([, query]) => query);
  const hasData = queries.every((query) => query.currentData !== undefined);

  return {
    currentData: hasData
      ? Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]))
      : undefined,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
