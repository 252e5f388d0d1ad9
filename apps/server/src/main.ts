import { Argument, Command, InvalidArgumentError } from 'commander'

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.')
  return Number(text)
}

const program = new Command('printmarket').description(
  'Runs and looks after a Printing Marketplace.',
)

function storeCommand(name: string): Command {
  return program
    .command(name)
    .option('--data <dir>', 'folder for files and the embedded database', '.data')
    .option('--database-url <url>', 'use this PostgreSQL instead of the embedded database')
}

// Each command loads only its own code, so that a small one starts at once.
storeCommand('demo')
  .description(
    'serve the app and the API on this computer, with sample shops and simulated payments',
  )
  .option('--port <number>', 'port on 127.0.0.1; 0 picks a free one', parsePort, 3000)
  .option('--web <dir>', 'the exported web app to serve')
  .option('--app-origin <url>', 'let pages from this origin call the API')
  .action(async (options) => (await import('./commands/demo.ts')).demo(options))

program
  .command('design')
  .description('make four print-ready concepts from a sentence')
  .requiredOption('--product <id>', 'such as visiting-card, bill-book or banner')
  .requiredOption('--prompt <text>', 'what to print, and how it should look')
  .requiredOption('--out <dir>', 'folder for the PDF, PNG and JSON of each concept')
  .option('--refine <text>', 'a change to make to concept 1')
  .action(async (options) => (await import('./commands/design.ts')).design(options))

storeCommand('audit')
  .description('check the ledger and the orders; exit 0 only if every rule holds')
  .action(async (options) => (await import('./commands/audit.ts')).auditStore(options))

storeCommand('support')
  .description('give a person the support role, or take it away')
  .addArgument(new Argument('<change>').choices(['grant', 'revoke']))
  .argument('<user-id>', 'as shown on their Profile screen')
  .action(async (change, userId, options) =>
    (await import('./commands/support.ts')).changeSupportRole(change, userId, options),
  )

await program.parseAsync().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
