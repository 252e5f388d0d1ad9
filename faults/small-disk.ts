import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempDisposableSync, rmSync } from 'node:fs'
import { open } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const SIZE_MB = 256

/** For `unshare`. Mounts made under these are seen by no other process, and end with the run. */
export const ownMounts =
  process.getuid?.() === 0 ? ['--mount'] : ['--mount', '--map-current-user', '--keep-caps']

const mountArgs = (path: string): string[] => [
  '-t',
  'tmpfs',
  '-o',
  `size=${SIZE_MB}m`,
  'tmpfs',
  path,
]
const newFolder = (): Disposable & { path: string } =>
  mkdtempDisposableSync(join(tmpdir(), 'printmarket-disk-'))

/** Why this machine will not lend a small disk, if it will not. */
export function whyNoSmallDisk(): string | undefined {
  using folder = newFolder()
  const { status, error, stderr } = spawnSync('unshare', [
    ...ownMounts,
    'mount',
    ...mountArgs(folder.path),
  ])
  return status === 0 ? undefined : (error?.message ?? String(stderr).trim())
}

export type SmallDisk = Disposable & {
  path: string
  /** Takes every free byte, until what it gives is disposed of. */
  fill(): Promise<AsyncDisposable>
}

export function mountSmallDisk(): SmallDisk {
  using held = new DisposableStack()
  const { path } = held.use(newFolder())
  execFileSync('mount', mountArgs(path))
  held.defer(() => void execFileSync('umount', ['--lazy', path]))

  async function fill(): Promise<AsyncDisposable> {
    const ballast = await open(join(path, 'ballast'), 'a')
    const grow = (): Promise<void> =>
      ballast.appendFile(Buffer.alloc(2 ** 24)).then(grow, (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOSPC') throw error
      })
    await grow()
    return {
      async [Symbol.asyncDispose]() {
        await ballast.close()
        rmSync(join(path, 'ballast'))
      },
    }
  }
  return Object.assign(held.move(), { path, fill })
}
