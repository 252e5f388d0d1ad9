import { Argument, type Command } from 'commander'
import { storeCommand } from './options.ts'

export function declareMarketplaceCommands(program: Command): void {
  storeCommand(program, 'support')
    .description('give a person the support role, or take it away')
    .addArgument(new Argument('<change>').choices(['grant', 'revoke']))
    .argument('<user-id>', 'as shown on their Profile screen')
    .action(async (change, userId, options) =>
      (await import('../support.ts')).changeSupportRole(change, userId, options),
    )
}
