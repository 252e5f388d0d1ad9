const MB = 1024 * 1024

/** Every stated limit, shared by the forms that explain it and the server that enforces it. */
export const limits = {
  qty: 100_000,
  notesLength: 500,
  artworkBytes: 20 * MB,
  messageLength: 2000,
  chatImageBytes: 5 * MB,
  promptLength: 1000,
  radiusKm: 500,
  multiplier: 10,
  /** ₹10 lakh a piece. */
  piecePrice: 100_000_000,
  /** ₹1 crore a line, which keeps the sum of any cart far inside the safe integers. */
  lineTotal: 1_000_000_000,
  /** ₹1 lakh. */
  topUp: 10_000_000,
  turnaroundDays: 90,
  optionGroups: 12,
  choicesPerGroup: 30,
  qtyTiers: 30,
  listingsPerShop: 200,
  cartLines: 100,
  addresses: 50,
  firstSerial: 99_999_999,
  proofsPerItem: 20,
  quoteDays: 30,
} as const

export const distanceFiltersKm = [5, 10, 25, 50] as const
