/** The first of the items that measure least. Each later measure only breaks ties. */
export function least<Item>(
  items: readonly Item[],
  ...measures: ((item: Item) => number)[]
): Item | undefined {
  return measures.reduce((left, measure) => {
    const measured = left.map(measure)
    const lowest = Math.min(...measured)
    return left.filter((_, at) => measured[at] === lowest)
  }, items)[0]
}
