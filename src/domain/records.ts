/** Returns `records` with `record` in place of the one that has the same `key`, or appended. */
export function upsertRecord<Item>(
  records: readonly Item[],
  key: keyof Item,
  record: Item,
): Item[] {
  const index = records.findIndex(candidate => candidate[key] === record[key]);
  return index < 0
    ? [...records, record]
    : records.map((candidate, candidateIndex) => (candidateIndex === index ? record : candidate));
}
