import { dataFolder } from '../folders.ts'
import { launch } from '../setup/launch.ts'

export function start(args: string[]): Promise<void> {
  // npm moves to the root, but the user's paths start from where they typed the command.
  process.chdir(process.env.INIT_CWD ?? '.')
  return launch(['demo', '--data', dataFolder, ...args])
}
