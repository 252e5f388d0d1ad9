/** Handles each record in turn. One that fails is reported at the end, and holds up none of the others. */
export async function forEachDue<Item>(
  due: Item[],
  handle: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = []
  for (const item of due) await handle(item).catch((error: unknown) => errors.push(error))
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${due.length} could not be handled`)
}
