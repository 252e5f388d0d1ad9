import { Argument, type Command, InvalidArgumentError } from 'commander'
import { storeCommand } from './options.ts'

const MOST_ROWS = 50

/** An id as it may be pasted. */
function parseId(text: string): string {
  return text.trim().toLowerCase()
}

function parseWholeNumber(text: string): number {
  if (!/^[1-9]\d{0,14}$/.test(text)) throw new InvalidArgumentError('Use a whole number above 0.')
  return Number(text)
}

function declareCatalogue(program: Command): void {
  const groups = {
    category: program.command('category').description('add, archive or restore a category'),
    product: program.command('product').description('list, add, archive or restore products'),
  }
  const adding = (kind: keyof typeof groups, example: string): Command =>
    storeCommand(groups[kind], 'add')
      .description(`add a ${kind} to the catalogue`)
      .argument('<id>', `such as ${example}`, parseId)
      .requiredOption('--name <text>', 'what customers call it')
      .option('--keywords <list>', 'other names to find it by, with commas between', '')

  adding('category', 'invitations').action(async (id, options) =>
    (await import('../admin/catalogue.ts')).newCategory(id, options),
  )
  adding('product', 'wedding-card')
    .requiredOption(
      '--category <id>',
      'its category, which also decides how it is designed',
      parseId,
    )
    .requiredOption('--size <size>', 'trimmed, such as 100x150 in mm, 5x7in or 6x3ft')
    .requiredOption('--price <rupees>', 'a usual price a piece, for shops to start from')
    .option('--blurb <text>', 'one line about it', '')
    .option('--gsm <n>', 'its usual paper weight', '130')
    .option('--sides <n>', 'printed sides, 1 or 2', '1')
    .option('--sheets <n>', 'sheets in one piece', '1')
    .option('--min-qty <n>', 'a usual minimum order', '1')
    .option('--days <n>', 'a usual number of days to make it', '3')
    .action(async (id, options) => (await import('../admin/catalogue.ts')).newProduct(id, options))
  storeCommand(groups.product, 'list')
    .description('list every category and product, with its id')
    .action(async (options) => (await import('../admin/catalogue.ts')).printCatalogue(options))

  for (const kind of ['category', 'product'] as const) {
    for (const archived of [true, false]) {
      storeCommand(groups[kind], archived ? 'archive' : 'restore')
        .description(
          archived ? `take a ${kind} off sale; its orders go on` : `bring back an archived ${kind}`,
        )
        .argument('<id>', 'from "product list"', parseId)
        .action(async (id, options) =>
          (await import('../admin/catalogue.ts')).archiveEntry(kind, id, archived, options),
        )
    }
  }
}

function declareSuspension(program: Command): void {
  for (const [kind, list, suspend] of [
    ['shop', 'listShops', 'suspendShop'],
    ['account', 'listAccounts', 'suspendAccount'],
  ] as const) {
    const group = program.command(kind).description(`find, suspend or reinstate ${kind}s`)
    storeCommand(group, 'find')
      .description(`list ${kind}s with their ids, newest first`)
      .argument('[text]', 'part of a name, a phone number or an id', '')
      .option('--suspended', 'only those that are suspended')
      .option('--limit <n>', 'the most to list', parseWholeNumber, MOST_ROWS)
      .action(async (text, options) => (await import('../admin/people.ts'))[list](text, options))
    for (const suspended of [true, false]) {
      storeCommand(group, suspended ? 'suspend' : 'reinstate')
        .description(
          suspended
            ? 'stop it from trading, and refund the orders that this ends'
            : 'lift a suspension',
        )
        .argument('<id>', `from "${kind} find"`, parseId)
        .action(async (id, options) =>
          (await import('../admin/people.ts'))[suspend](id, suspended, options),
        )
    }
  }
}

export function declareMarketplaceCommands(program: Command): void {
  declareCatalogue(program)
  declareSuspension(program)

  storeCommand(program, 'strike-review')
    .description('remove the words of an abusive review, and keep its stars')
    .argument('<order-number>', 'such as PM-10001, which the shop sees beside the review')
    .action(async (number, options) =>
      (await import('../admin/people.ts')).strikeReview(number, options),
    )

  storeCommand(program, 'support')
    .description('give a person the support role, or take it away')
    .addArgument(new Argument('<change>').choices(['grant', 'revoke']))
    .argument('<user-id>', 'from their Profile screen, or from "account find"', parseId)
    .action(async (change, userId, options) =>
      (await import('../admin/people.ts')).changeSupportRole(change, userId, options),
    )

  storeCommand(program, 'audit-log')
    .description('list what agents and the operator have done, newest first')
    .option('--about <id>', 'only what was done by or to this id', parseId)
    .option('--before <entry>', 'only entries older than this one', parseWholeNumber)
    .option('--limit <n>', 'the most to list', parseWholeNumber, MOST_ROWS)
    .action(async (options) => (await import('../admin/audit-log.ts')).printAuditLog(options))
}
