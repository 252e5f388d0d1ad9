import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { Disk } from 'flydrive'
import { FSDriver } from 'flydrive/drivers/fs'

async function syncFolder(folder: string): Promise<void> {
  await using handle = await open(folder)
  await handle.sync()
}

/** The library's driver never syncs, leaves part of a file on a full disk, and moves by copying. */
class DurableDriver extends FSDriver {
  #pathOf(key: string): string {
    return join(String(this.options.location), key)
  }

  override async put(key: string, contents: string | Uint8Array | Readable): Promise<void> {
    const path = this.#pathOf(key)
    const newFolder = await mkdir(dirname(path), { recursive: true })
    try {
      await writeFile(path, contents, { flush: true })
    } catch (error) {
      await rm(path, { force: true })
      throw error
    }
    await syncFolder(dirname(path))
    if (newFolder) await syncFolder(dirname(newFolder))
  }

  override putStream(key: string, contents: Readable): Promise<void> {
    // A stream that fails before it is read reports that again when it is.
    return this.put(
      key,
      contents.on('error', () => {}),
    )
  }

  override async move(source: string, destination: string): Promise<void> {
    await mkdir(dirname(this.#pathOf(destination)), { recursive: true })
    await rename(this.#pathOf(source), this.#pathOf(destination))
  }
}

export function localDisk(folder: string): Disk {
  return new Disk(new DurableDriver({ location: folder, visibility: 'private' }))
}
