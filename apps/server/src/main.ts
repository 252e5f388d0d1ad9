import { Command } from 'commander'
import { declareBackupCommands } from './commands/declare/backup.ts'
import { declareDemo } from './commands/declare/demo.ts'
import { declareMarketplaceCommands } from './commands/declare/marketplace.ts'
import { declareMoneyCommands } from './commands/declare/money.ts'
import { declarePrintCommands } from './commands/declare/print.ts'
import { declareServe } from './commands/declare/serve.ts'

const program = new Command('printmarket').description(
  'Runs and looks after a Printing Marketplace.',
)

// Each command loads only its own code, so that a small one starts at once.
declareDemo(program)
declareServe(program)
declarePrintCommands(program)
declareMoneyCommands(program)
declareMarketplaceCommands(program)
declareBackupCommands(program)

await program.parseAsync().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
