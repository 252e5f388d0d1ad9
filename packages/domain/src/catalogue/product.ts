import type { DraftChoice, DraftGroup, DraftPriceList, Piece, TypedSize } from '../price.ts'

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

/** How the products of one category are designed, checked and cut. */
export type Making = {
  /** Which of the design engine's structures lays them out. */
  structure: 'card' | 'billBook' | 'flyer' | 'banner' | 'poster' | 'sticker' | 'brochure' | 'diary'
  /** Printed on paper that is already cut to size. */
  noBleed?: true
  /** What staples, a perforation or a hinge take of the left edge. */
  bindingMm?: number
  /** What hems and eyelets take of every edge, up to a tenth of the short side. */
  hemMm?: number
  /** Seen from at least as far as its diagonal, so a coarser picture will do. */
  readFromAfar?: true
  /** The products that are cut as a circle when their sides are equal. */
  round?: string[]
  /** For work that is cut to any size, those most asked for. */
  usualSizes?: TypedSize[]
}

/** A kind of product: its category, how it is made, and its products, the first of which stands for it in pictures. */
export type Shelf = { category: Category; making: Making; products: Omit<Product, 'categoryId'>[] }
