import type { Paise } from '../money.ts'
import type { ChoiceFacts, Piece, QtyTier } from '../price.ts'

export type Category = {
  id: string
  name: string
  /** A Lucide icon name. */
  icon: string
  /** Other names that people search by. They find every product in the category. */
  keywords: string[]
}

export type StandardChoice = ChoiceFacts & { label: string; priceDelta: Paise }
export type StandardGroup = { name: string; choices: StandardChoice[] }

/** The standard choices at a usual price: what a shop adjusts instead of typing from nothing. */
export type StarterListing = {
  basePrice: Paise
  minQty: number
  turnaroundDays: number
  optionGroups: StandardGroup[]
  qtyTiers: QtyTier[]
}

export type Product = {
  id: string
  categoryId: string
  name: string
  blurb: string
  keywords: string[]
  /** The piece when no choice says otherwise. */
  piece: Piece
  starter: StarterListing
}

/** One category with its products, the first of which stands for it in pictures. */
export type Shelf = { category: Category; products: Omit<Product, 'categoryId'>[] }
