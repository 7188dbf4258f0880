/** The arguments of an SQL `LIMIT` and `OFFSET` clause. */
export interface Page {
  limit: number;
  offset: number;
}
