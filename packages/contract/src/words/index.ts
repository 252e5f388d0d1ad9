import { formatCount, formatDistance, formatRupees } from '@printmarket/domain'
import { createInstance, type i18n as I18n } from 'i18next'
import { z } from 'zod'
import { en } from './en.ts'

export type ContractWords = typeof en
export type Problem = keyof ContractWords['problems']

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
i18n.services.formatter?.add('distance', formatDistance)

export function say(key: string, facts: object = {}): string {
  return i18n.t(key, { ns: 'contract', defaultValue: key, replace: facts })
}

export function sayProblem(problem: Problem, facts?: object): string {
  return say(`problems.${problem}`, facts)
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
