import { Readable } from 'node:stream'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { holdings } from './holdings.ts'

function isBatched(section: unknown): section is AsyncIterable<unknown[]> {
  return Symbol.asyncIterator in Object(section)
}

/** One JSON object, with a line for each row of a batched section. */
async function* writeJson(sections: Record<string, unknown>): AsyncGenerator<string> {
  for (const [at, [name, section]] of Object.entries(sections).entries()) {
    yield `${at === 0 ? '{' : ','}\n"${name}": `
    if (!isBatched(section)) {
      yield JSON.stringify(section ?? null, null, 2)
      continue
    }
    let count = 0
    yield '['
    for await (const rows of section)
      yield rows.map((row) => `${count++ === 0 ? '' : ','}\n${JSON.stringify(row)}`).join('')
    yield '\n]'
  }
  yield '\n}\n'
}

export async function exportData(ctx: Context, caller: Caller): Promise<FileReply> {
  const sections: Record<string, unknown> = { exportedAt: ctx.now(), amountsAreIn: 'paise' }
  for (const holding of holdings) Object.assign(sections, await holding.export(ctx.db, caller))
  return {
    mediaType: 'application/json',
    content: Readable.from(writeJson(sections), { objectMode: false }),
    downloadAs: 'my-data.json',
  }
}
