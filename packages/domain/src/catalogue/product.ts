import type { DraftChoice, DraftGroup, DraftPriceList, Piece } from '../price.ts'

export type Category = {
  id: string
  name: string
  /** A Lucide icon name. */
  icon: string
  /** Other names that people search by. They find every product in the category. */
  keywords: string[]
}

export type StandardChoice = DraftChoice
export type StandardGroup = DraftGroup

/**
 * The standard choices at a usual price: what a shop adjusts instead of typing from nothing. One
 * with a rate card has a base price and tiers too, for a shop that would rather price by the piece.
 */
export type StarterListing = DraftPriceList & { turnaroundDays: number }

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
