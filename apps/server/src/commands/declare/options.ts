import { type Command, InvalidArgumentError, Option } from 'commander'

export const DEFAULT_DATA = '.data'

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.')
  return Number(text)
}

/** A command that opens a store. With the environment of `serve`, it opens the same one. */
export function storeCommand(program: Command, name: string): Command {
  const data = new Option('--data <dir>', 'folder for files and the embedded database')
  const url = new Option(
    '--database-url <url>',
    'use this PostgreSQL instead of the embedded database',
  )
  // Otherwise a demo, tried in an operator's shell, would stamp their new database as its own.
  if (name !== 'demo') {
    data.env('DATA_DIR')
    url.env('DATABASE_URL')
  }
  data.default(DEFAULT_DATA).argParser((folder) => folder.trim() || DEFAULT_DATA)
  url.argParser((text) => text.trim())
  return program.command(name).addOption(data).addOption(url)
}
