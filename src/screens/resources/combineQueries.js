/** `query`, with the errors and the refresh of the other queries that the same screen shows. */
export function combineQueries(query, ...otherQueries) {
  const queries = [query, ...otherQueries];
  return {
    ...query,
    error: queries.find(({ error }) => error)?.error ?? null,
    isRefreshing: queries.some(({ isRefreshing }) => isRefreshing),
    refresh: () => Promise.all(queries.map(({ refresh }) => refresh())),
  };
}
