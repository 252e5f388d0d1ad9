import { mkdtempDisposable, open, readdir } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { expect, test, vi } from 'vitest'
import { localDisk } from './disk.ts'
import { isOutage } from './outage.ts'

test('a file, its new folder and that folder’s entry have been synced when a write returns', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'printmarket-'))
  await using handle = await open(folder.path)
  using syncs = vi.spyOn(Object.getPrototypeOf(handle), 'sync')
  await localDisk(folder.path).put('owner/file', 'bytes')
  expect(syncs).toHaveBeenCalledTimes(3)
})

test('a write that fails part of the way is an outage, and leaves no part of the file', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'printmarket-'))
  async function* chunks() {
    yield 'the first half'
    throw new Error('ENOSPC')
  }
  await expect(localDisk(folder.path).putStream('file', Readable.from(chunks()))).rejects.toSatisfy(
    isOutage,
  )
  expect(await readdir(folder.path)).toEqual([])
})
