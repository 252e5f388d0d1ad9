import { cp } from 'node:fs/promises'
import { basename, dirname, join, relative, resolve } from 'node:path'
import type { Rolldown } from 'tsdown'

const OWN_FILE = /new URL\(\s*'([^']+)',\s*import\.meta\.url,?\s*\)/g
/** Finding another package works from anywhere. Any other path from a source file is lost in a bundle. */
const UNFOLLOWED = /(?<!createRequire\()import\.meta\.(url|dirname|filename)/

/**
 * Follows each `new URL('…', import.meta.url)` in the sources under `root`. A TypeScript file becomes an entry of
 * its own, as a worker needs. Any other file or folder is copied.
 */
export function ownFiles(root: string, outDir: string): Rolldown.Plugin {
  const copies = new Map<string, string>()
  return {
    name: 'own-files',
    transform(code, id) {
      if (!relative(root, id).includes('src/')) return null
      if (UNFOLLOWED.test(code.replaceAll(OWN_FILE, '')))
        this.error(`${id} must name its files as new URL('path', import.meta.url).`)

      const place = (path: string): string => {
        const source = resolve(dirname(id), path)
        if (source.endsWith('.ts')) {
          const fileName = `${basename(source, '.ts')}.js`
          this.emitFile({ type: 'chunk', id: source, fileName })
          return fileName
        }
        const copy = join('assets', relative(root, source), path.endsWith('/') ? '/' : '')
        copies.set(source, copy)
        return copy
      }
      return code.replaceAll(OWN_FILE, (_, path) => `new URL('${place(path)}', import.meta.url)`)
    },
    async writeBundle() {
      for (const [source, copy] of copies) await cp(source, join(outDir, copy), { recursive: true })
    },
  }
}
