import { describe, expect, test } from '@jest/globals'
import { addWords, bestLanguage, term } from '@printmarket/contract'
import { standardCategories, standardProducts } from '@printmarket/domain'
import { i18n } from './words'
import { hi } from './words.hi'

/** Every string by its whole key, which holds its plural or context form. */
function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
}

const SLOT = /\$t\([^)]*\)|\{\{[^}]*\}\}/g
const slotsOf = (text: string) => [...(text.match(SLOT) ?? [])].sort()
const needsHindi = (text: string) => /[a-z]{2}/.test(text.replace(SLOT, '').replace(/gsm|kB/, ''))
const isHindi = (text: string) => /[\u0900-\u097F]/.test(text)

/** A brand, and a table whose labels must be those that listings store. */
const STAY_ENGLISH = ['navigation.appName', 'listings.paste.example']

describe.each(['translation', 'contract'] as const)('the Hindi of the %s words', (namespace) => {
  const english = flatten(i18n.getResourceBundle('en', namespace))
  const hindi = flatten(hi[namespace])

  test('has the same keys as the English, each with the same placeholders and formatters', () => {
    const shape = (words: typeof english) =>
      Object.fromEntries(words.map(([key, text]) => [key, slotsOf(text)]))
    expect(shape(hindi)).toEqual(shape(english))
  })

  test('leaves nothing empty or in English', () => {
    const untranslated = hindi.filter(
      ([key, text]) => !text || (needsHindi(text) && !isHindi(text) && !STAY_ENGLISH.includes(key)),
    )
    expect(untranslated).toEqual([])
  })
})

test('every name in the standard catalogue has its Hindi, and what a shop typed is left alone', () => {
  addWords('hi', hi)
  const names = [
    ...standardCategories.map(({ name }) => name),
    ...standardProducts.flatMap(({ name, blurb, starter }) => [
      name,
      blurb,
      ...starter.optionGroups.flatMap((group) => [
        group.name,
        ...group.choices.map(({ label }) => label),
      ]),
    ]),
  ]
  expect(names.filter((name) => needsHindi(name) && !isHindi(term(name, 'hi')))).toEqual([])
  for (const typed of ['Gold foil', 'constructor', 'a.b: {{c}}'])
    expect(term(typed, 'hi')).toBe(typed)
})

test('a device gets the first of its languages that the app has', () => {
  expect(bestLanguage(['hi-IN', 'en-IN'])).toBe('hi')
  expect(bestLanguage(['en-IN', 'hi-IN'])).toBe('en')
  expect(bestLanguage(['mr-IN', 'hi-IN'])).toBe('hi')
  expect(bestLanguage(['hil-PH'])).toBe('en')
})
