import type { Command } from 'commander'
import { storeCommand } from './options.ts'

export function declareBackupCommands(program: Command): void {
  storeCommand(program, 'backup')
    .description('write the database and the files to one archive')
    .argument('<file>', 'the tar file to write')
    .option('--skip-lost-files', 'go on without files that the store has lost')
    .action(async (file, options) => (await import('../backup/backup.ts')).backup(file, options))

  storeCommand(program, 'restore')
    .description('fill an empty store from an archive')
    .argument('<file>', 'an archive that backup wrote')
    .action(async (file, options) => (await import('../backup/restore.ts')).restore(file, options))
}
