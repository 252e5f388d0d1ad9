import { type Command, Option } from 'commander'
import { storeCommand } from './options.ts'

function withTransfer(command: Command): Command {
  return command
    .requiredOption('--amount <rupees>', 'what you sent, such as 1,250.50')
    .requiredOption(
      '--reference <id>',
      'the bank’s UTR or the gateway’s refund id; each counts once',
    )
    .option('--early', 'let earnings that are pending or on hold cover what is not yet payable')
}

export function declareMoneyCommands(program: Command): void {
  storeCommand(program, 'audit')
    .description('check the ledger and the orders; exit 0 only if every rule holds')
    .action(async (options) => (await import('../admin/audit.ts')).auditStore(options))

  const payouts = program
    .command('payouts')
    .description('see what shops are due, and record paying them')
  storeCommand(payouts, 'due')
    .description('list what each shop can be paid now, and where to send it')
    .option('--json', 'print JSON, with amounts in paise')
    .action(async (options) => (await import('../admin/payouts.ts')).printDue(options))
  withTransfer(storeCommand(payouts, 'record'))
    .description('record money that you have sent to a shop')
    .argument('<shop-id>', 'as listed by `payouts due`')
    .action(async (id, options) =>
      (await import('../admin/payouts.ts')).recordShopPayout(id, options),
    )

  const owed = program
    .command('owed')
    .description('see what deleted accounts are owed, and record repaying them')
  storeCommand(owed, 'list')
    .description('list each deleted account that still has money, and how to return it')
    .option('--json', 'print JSON, with amounts in paise')
    .action(async (options) => (await import('../admin/payouts.ts')).printOwed(options))
  withTransfer(storeCommand(owed, 'settle'))
    .description('record money that you have returned to the owner of a deleted account')
    .argument('<account-id>', 'as listed by `owed list`')
    .action(async (id, options) =>
      (await import('../admin/payouts.ts')).recordRepayment(id, options),
    )

  const reversals = program
    .command('reversals')
    .description('see refunds and disputes made at the gateway, and enter them in the ledger')
  storeCommand(reversals, 'list')
    .description('list each one that is open or not yet settled, with what it paid for')
    .option('--json', 'print JSON, with amounts in paise')
    .action(async (options) => (await import('../admin/reversals.ts')).printReversals(options))
  storeCommand(reversals, 'settle')
    .description('record who bears the money that the gateway has taken back')
    .argument('<id>', 'as listed by `reversals list`')
    .addOption(
      new Option('--from <whom>', 'the payer’s wallet as far as it goes, or you')
        .choices(['wallet', 'operator'])
        .makeOptionMandatory(),
    )
    .action(async (id, options) =>
      (await import('../admin/reversals.ts')).recordReversalLoss(id, options),
    )
}
