import { type Command, InvalidArgumentError } from 'commander'

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.')
  return Number(text)
}

export function storeCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option('--data <dir>', 'folder for files and the embedded database', '.data')
    .option('--database-url <url>', 'use this PostgreSQL instead of the embedded database')
}
