// An install from git runs `prepare` but not `prepack`, so the package is built here. npm also runs it after
// every install in a checkout, which needs no build.
import { realpathSync } from 'node:fs'
import { runOnFitNode } from './fit-node.js'

const { npm_command = '', npm_config_global, npm_config_local_prefix = '.' } = process.env
const isPacked = ['pack', 'publish'].includes(npm_command)
const isForElsewhere =
  npm_config_global === 'true' ||
  realpathSync(npm_config_local_prefix) !== realpathSync(new URL('..', import.meta.url))

if (isPacked || isForElsewhere) {
  process.argv[2] = 'build'
  await runOnFitNode(new URL('../scripts/task.ts', import.meta.url))
}
