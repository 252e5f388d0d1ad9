/**
 * Joins two runs of consecutive messages, taking the fresh copy of any that both hold. If a gap parts
 * them only the later run is kept, since paging back can fill in what came before it and not a hole.
 */
export function joinRuns<Item extends { seq: number }>(kept: Item[], fresh: Item[]): Item[] {
  const bySeq = new Map([...kept, ...fresh].map((item) => [item.seq, item]))
  const all = [...bySeq.values()].sort((a, b) => a.seq - b.seq)
  const afterGap = all.findIndex(({ seq }, index) => index > 0 && !bySeq.has(seq - 1))
  return all.slice(Math.max(0, afterGap))
}
