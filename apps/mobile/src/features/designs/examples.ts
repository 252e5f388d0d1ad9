import type { designs } from './words'

type Example = keyof typeof designs.examples

const forShops: Example[] = ['sweets', 'clinic', 'hindi']
const forAdverts: Example[] = ['sale', 'coaching', 'hindi']

const byCategory: Record<string, Example[]> = {
  'bill-books': ['hardware', 'sweets', 'hindi'],
  flyers: forAdverts,
  banners: forAdverts,
  posters: forAdverts,
  brochures: ['cafe', 'coaching', 'clinic'],
  stickers: ['sweets', 'cafe', 'hindi'],
}

export function examplesFor(categoryId: string): Example[] {
  return byCategory[categoryId] ?? forShops
}
