import type { Words } from '../brief/brief.ts'
import { type Field, fieldsIn } from '../layout/kit.ts'
import { printable } from '../type/coverage.ts'

const PLACEHOLDER_NAME = 'Your Business Name'

export function printableWords(words: Words): Words {
  const entries = fieldsIn(words).map((field) => {
    const value = words[field] ?? ''
    return [
      field,
      typeof value === 'string' ? printable(value) : value.map(printable).filter(Boolean),
    ]
  })
  return Object.fromEntries(entries.filter(([, value]) => value?.length))
}

/** A design with only a person's name, such as a doctor's card, is headed by that name. */
export function headed(words: Words): Words {
  if (words.business) return words
  const { person, ...rest } = words
  if (!person) return { ...words, business: PLACEHOLDER_NAME }
  const { title, ...others } = rest
  return rest.trade || !title
    ? { ...rest, business: person }
    : { ...others, business: person, trade: title }
}

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' })
const MINOR_WORD = /^(?:the|and|of|ka|ki|ke|dr|mr|mrs|ms|adv|ca|m\/s|pvt|ltd)\.?$/i

export function initialsOf(name: string): string {
  const words = name.split(' ').filter((word) => /^\p{L}/u.test(word) && !MINOR_WORD.test(word))
  const firsts = (words.length > 0 ? words : [name]).map(
    (word) => graphemes.segment(word).containing(0)?.segment ?? '',
  )
  const latin = firsts.slice(0, 2).join('')
  return /^[a-z]+$/i.test(latin) ? latin.toUpperCase() : (firsts[0] ?? '')
}

/** Past these nobody would read the result, and searching for a layout would be slow. */
const MOST = { nameLetters: 120, fieldLetters: 300, goods: 60, phones: 20 }

export function overlongField(words: Words): Field | undefined {
  return fieldsIn(words).find((field) => {
    const strings = [words[field] ?? []].flat()
    const letters =
      field === 'business' || field === 'person' ? MOST.nameLetters : MOST.fieldLetters
    return (
      strings.length > (field === 'goods' ? MOST.goods : MOST.phones) ||
      strings.some((text) => text.length > letters)
    )
  })
}

export function longestField(words: Words): Field {
  const lengthOf = (field: Field): number => String(words[field]).length
  return fieldsIn(words).toSorted((a, b) => lengthOf(b) - lengthOf(a))[0] ?? 'business'
}
