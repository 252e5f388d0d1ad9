import { hi } from '@printmarket/contract/hi'
import { type Category, type Product, standardProducts } from '@printmarket/domain'
import MiniSearch, { type Query } from 'minisearch'

const MOST_RESULTS = 12
const MOST_WORDS = 8
const FILLER = new Set(
  'a an the for of and my me i in near nearby need want print prints printing printer printers printed shop ka ki ke wala का की के वाला वाली और लिए मुझे चाहिए छपाई छपवाना प्रिंट प्रिंटिंग दुकान'.split(
    ' ',
  ),
)

/** Hindi is typed with and without the dot under a letter, and with either mark for a nasal. */
function plain(text: string): string {
  return text.toLowerCase().normalize('NFD').replaceAll('\u093C', '').replaceAll('\u0901', '\u0902')
}

function withHindi(name = ''): string {
  return Object.hasOwn(hi.terms, name) ? `${name} ${hi.terms[name]}` : name
}

/** Orders hold their products' English names. These are the ones whose Hindi name has this text. */
export function productsCalled(text: string): string[] {
  if (!/\p{Script=Devanagari}/u.test(text)) return []
  const names = standardProducts.map(({ name }) => name)
  return names.filter((name) => plain(withHindi(name)).includes(plain(text)))
}

/** A word as typed and, since "crad" is as near to "card" as any slip, with each pair of letters swapped. */
function spellings(word: string): Query {
  const swaps = Array.from(
    { length: word.length > 3 ? word.length - 1 : 0 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  )
  const asTyped = {
    queries: [word],
    prefix: true,
    fuzzy: word.length > 7 ? 2 : word.length > 3 ? 1 : 0,
  }
  return { combineWith: 'OR', queries: [asTyped, ...swaps] }
}

export function createProductSearch(
  categories: Category[],
  products: Product[],
): (text: string) => Product[] {
  const index = new MiniSearch({ fields: ['name', 'keywords', 'category'], processTerm: plain })
  index.addAll(
    products.map(({ name, keywords, categoryId }, id) => {
      const category = categories.find((candidate) => candidate.id === categoryId)
      return {
        id,
        name: withHindi(name),
        keywords: keywords.join(' '),
        category: [withHindi(category?.name), category?.keywords].flat().join(' '),
      }
    }),
  )

  return (text) => {
    const words = (plain(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter(
      (word) => !FILLER.has(word),
    )
    const queries = words.slice(0, MOST_WORDS).map(spellings)
    const hits = index.search({ combineWith: 'OR', queries }, { boost: { name: 2 } })
    // Keep those that match the most words, so that "business card" leaves out "menu card".
    const wordsMatched = queries.map((query) => new Set(index.search(query).map((hit) => hit.id)))
    const matches = hits.map((hit) => wordsMatched.filter((ids) => ids.has(hit.id)).length)
    const best = hits.filter((_, at) => matches[at] === Math.max(...matches))
    return best.slice(0, MOST_RESULTS).flatMap((hit) => products[Number(hit.id)] ?? [])
  }
}
