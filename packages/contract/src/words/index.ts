import { formatCount, formatDistance, formatRupees } from '@printmarket/domain'
import { createInstance, type i18n as I18n } from 'i18next'
import { z } from 'zod'
import { en } from './en.ts'

export type ContractWords = typeof en
export type Problem = keyof ContractWords['problems']

export const languages = ['en', 'hi'] as const
export type Language = (typeof languages)[number]

/** Words that wait to learn who reads them. */
export type Phrase = (language: Language) => string

/** The one translator. The app adds its own words, so a change of language reaches refusals too. */
export const i18n: I18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { contract: en } },
  // Words go into JSON and React text, never into markup.
  interpolation: { escapeValue: false },
})
i18n.services.formatter?.add('rupees', (amount: number) => formatRupees(amount))
i18n.services.formatter?.add('shortRupees', (amount: number) =>
  formatRupees(amount, { short: true }),
)
i18n.services.formatter?.add('count', formatCount)
i18n.services.formatter?.add('measure', sayMeasure)
i18n.services.formatter?.add('distance', sayDistance)

export function addWords(language: Language, namespaces: Record<string, object>): void {
  for (const [name, words] of Object.entries(namespaces))
    i18n.addResourceBundle(language, name, words)
}

/** The first language that we speak among tags such as `hi-IN`, which are in order of preference. */
export function bestLanguage(tags: readonly string[]): Language {
  const wanted = tags.map((tag) => /[a-z]+/.exec(tag.toLowerCase())?.[0])
  return wanted.flatMap((code) => languages.filter((known) => known === code))[0] ?? 'en'
}

export function say(key: string, facts: object = {}, lng?: string): string {
  return i18n.t(key, { ns: 'contract', defaultValue: key, replace: facts, lng })
}

export function phrase(key: string, facts?: object): Phrase {
  return (language) => say(key, facts, language)
}

/** A name from the standard catalogue, translated. Whatever else a shop or an operator typed comes back as it is. */
export function term(english: string, language = i18n.language): string {
  const terms: Record<string, string> = i18n.getResourceBundle(language, 'terms') ?? {}
  return (Object.hasOwn(terms, english) && terms[english]) || english
}

/** Translates the unit that ends a measure, such as "6 × 3 ft". */
export function sayMeasure(measure: string, language?: string): string {
  return measure.replace(/\b(?:km|mm|in|ft)$/, (unit) => say(`units.${unit}`, {}, language))
}

export function sayDistance(metres: number, language?: string): string {
  return sayMeasure(formatDistance(metres), language)
}

let askersLanguage = (): Language | undefined => undefined

/** Zod words a problem where it finds it, so a server that answers in many languages must say whose turn it is. */
export function wordProblemsIn(language: () => Language | undefined): void {
  askersLanguage = language
}

export function sayProblem(problem: Problem, facts?: object): string {
  return say(`problems.${problem}`, facts, askersLanguage())
}

/** The option that gives a zod check its words, looked up only when it fails. */
export function because(problem: Problem, facts?: object): { error: () => string } {
  return { error: () => sayProblem(problem, facts) }
}

function explain(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return sayProblem('required')
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'int'
        ? sayProblem('whole_number')
        : sayProblem('wrong_type', { expected: issue.expected })
    case 'too_small':
      if (issue.origin === 'string') return sayProblem('required')
      return sayProblem(issue.origin === 'array' ? 'too_few' : 'at_least', { limit: issue.minimum })
    case 'too_big':
      if (issue.origin === 'string') return sayProblem('too_long', { limit: issue.maximum })
      return sayProblem(issue.origin === 'array' ? 'too_many' : 'at_most', { limit: issue.maximum })
    case 'invalid_value':
      return sayProblem('one_of', { values: issue.values.join(', ') })
    default:
      return sayProblem('invalid')
  }
}

z.config({ customError: explain })
