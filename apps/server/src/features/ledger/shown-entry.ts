type Stored = { id: number; orderId: string | null; number: string | null }
type Shown = { id: string; order: { id: string; number: string } | null }

/** An entry of a wallet or of earnings, as the API names it and its order. */
export function shownEntry<Entry extends Stored>({
  id,
  orderId,
  number,
  ...entry
}: Entry): Omit<Entry, keyof Stored> & Shown {
  return { ...entry, id: String(id), order: orderId && number ? { id: orderId, number } : null }
}
