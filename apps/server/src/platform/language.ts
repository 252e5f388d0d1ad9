import { AsyncLocalStorage } from 'node:async_hooks'
import {
  addWords,
  bestLanguage,
  type Language,
  type Phrase,
  wordProblemsIn,
} from '@printmarket/contract'
import { hi } from '@printmarket/contract/hi'
import type { FastifyInstance, FastifyRequest } from 'fastify'

const asker = new AsyncLocalStorage<Language>()

addWords('hi', hi)
wordProblemsIn(() => asker.getStore())

/** Clients list their languages best first, so the weights in the header are not read. */
export function languageOf({ headers }: FastifyRequest): Language {
  return bestLanguage(headers['accept-language']?.split(',', 20) ?? [])
}

/** Whatever is wrong with a request's fields is then said in its language, by a schema or a use case alike. */
export function followLanguage(app: FastifyInstance): void {
  app.addHook('preValidation', (request, _reply, done) => {
    const language = languageOf(request)
    if (language === 'en') done()
    else asker.run(language, done)
  })
}

/** What a person typed is a string, and stays as it is. */
export function inLanguage(language: Language, words: string | Phrase): string {
  return typeof words === 'string' ? words : words(language)
}
