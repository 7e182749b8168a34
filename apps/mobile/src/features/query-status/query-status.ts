/** The part of a query result that the status components need. */
export type QueryStatus = { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };
