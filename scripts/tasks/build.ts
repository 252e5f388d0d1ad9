import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { root } from '../folders.ts'
import { ownFiles } from '../package/own-files.ts'
import { step } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'
import { ensureWebApp } from '../setup/web-app.ts'

const outDir = join(root, 'dist')

/** Bundles our own code, split at each `import()`. The root manifest's dependencies stay outside. */
async function bundleServer(): Promise<void> {
  const tsdown = await import('tsdown')
  await tsdown.build({
    config: false,
    cwd: root,
    entry: 'scripts/package/printmarket.ts',
    outDir,
    fixedExtension: false,
    dts: false,
    deps: { onlyBundle: [] },
    plugins: [ownFiles(root, outDir)],
    // npm pack's own output is the tarball's name, which scripts read.
    logLevel: 'error',
  })
}

/** Fills `dist` with all that the installed package runs. */
export async function build(): Promise<void> {
  await ensurePackages()
  const web = await ensureWebApp()
  await step('Bundling the server', bundleServer)
  await cp(web, join(outDir, 'web'), { recursive: true })
}
