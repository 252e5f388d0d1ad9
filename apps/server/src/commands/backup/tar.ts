import { createReadStream, createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { extract, pack } from 'tar-stream'

export type Entry = { name: string; size: number; content: AsyncIterable<Uint8Array> }

const OWNER_ONLY = 0o600
const READ_BYTES = 1024 * 1024

/** tar-stream's streams work in Node's pipelines, but their types do not say so. */
const writable = (stream: unknown) => stream as NodeJS.WritableStream

/** Takes each entry only when the one before it is written, and syncs the file at the end. */
export async function writeTar(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const tar = pack()
  const output = createWriteStream(file, { mode: OWNER_ONLY, flush: true })
  async function fill(): Promise<void> {
    for await (const { content, ...header } of entries)
      await pipeline(content, writable(tar.entry({ ...header, mode: OWNER_ONLY })))
    tar.finalize()
  }
  const filled = fill().catch((error: Error) => tar.destroy(error))
  await pipeline(tar as AsyncIterable<Uint8Array>, output).finally(() => filled)
}

/** Each entry's content must be read or skipped before the next is asked for. */
export async function* readTar(file: string): AsyncGenerator<Entry> {
  const tar = extract()
  // A failure here also destroys `tar`, and so is thrown by the loop.
  pipeline(createReadStream(file, { highWaterMark: READ_BYTES }), writable(tar)).catch(() => {})
  for await (const content of tar) {
    const { name, size } = content.header
    yield { name, size, content: content as AsyncIterable<Uint8Array> }
  }
}

export async function skip(content: Entry['content']): Promise<void> {
  for await (const _ of content);
}
