import type { Command } from 'commander'
import { storeCommand } from './options.ts'

export function declareMoneyCommands(program: Command): void {
  storeCommand(program, 'audit')
    .description('check the ledger and the orders; exit 0 only if every rule holds')
    .action(async (options) => (await import('../audit.ts')).auditStore(options))
}
