/** The fresh rows, in the order that the reader already sees. Newcomers go last, and rows that are gone leave. */
export function inSteadyOrder<Row extends { id: string }>(shownIds: readonly string[], fresh: readonly Row[]): Row[] {
  const byId = new Map(fresh.map((row) => [row.id, row]));
  return [...new Set([...shownIds, ...byId.keys()])].flatMap((id) => byId.get(id) ?? []);
}
