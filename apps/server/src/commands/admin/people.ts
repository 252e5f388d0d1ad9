import { formatRupees } from '@printmarket/domain'
import { setSupportRole } from '../../features/accounts/index.ts'
import {
  findAccounts,
  findShops,
  setAccountSuspended,
  setShopSuspended,
} from '../../features/operator/index.ts'
import { strikeReviewWords } from '../../features/reviews/index.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'
import { plain, printTable } from './terminal.ts'

type FindOptions = StoreOptions & { suspended?: boolean; limit: number }

function printFound(headings: string[], rows: string[][], limit: number): void {
  if (rows.length === 0) return console.error('Nothing matches.')
  printTable(headings, rows)
  if (rows.length === limit) console.error(`These are the newest ${limit}. Raise --limit for more.`)
}

export async function listShops(text: string, options: FindOptions): Promise<void> {
  await using database = await openExistingDatabase(options)
  const shops = await findShops(database.db, { ...options, text: text.trim() })
  printFound(
    ['Shop id', 'Owner id', 'State', 'Shop'],
    shops.map((shop) => [
      shop.id,
      shop.userId,
      shop.suspended ? 'suspended' : shop.paused ? 'paused' : 'open',
      [shop.shopName, shop.locality, shop.city].filter(Boolean).join(', '),
    ]),
    options.limit,
  )
}

export async function listAccounts(text: string, options: FindOptions): Promise<void> {
  await using database = await openExistingDatabase(options)
  const people = await findAccounts(database.db, { ...options, text: text.trim() })
  printFound(
    ['Account id', 'State', 'Roles', 'Phone', 'Name'],
    people.map(({ id, suspended, roles, phone, name }) => [
      id,
      suspended ? 'suspended' : 'active',
      roles.join(','),
      phone,
      name,
    ]),
    options.limit,
  )
}

export async function suspendShop(
  id: string,
  suspended: boolean,
  store: StoreOptions,
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const name = plain(await setShopSuspended(database.db, id, suspended, new Date()))
  console.log(
    suspended
      ? `${name} is suspended. The server will cancel and refund its orders that have not reached the press.`
      : `${name} is not suspended. If it is paused, its owner can resume it from their dashboard.`,
  )
}

export async function suspendAccount(
  id: string,
  suspended: boolean,
  store: StoreOptions,
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const { name, shopId, wallet } = await setAccountSuspended(database.db, id, suspended, new Date())
  const lines = suspended
    ? [
        `${plain(name)} is suspended and signed out. The server will cancel and refund their orders that have not reached the press.`,
        shopId &&
          'Their shop is suspended too, and all its open orders will be cancelled and refunded.',
        wallet > 0 && `Their wallet holds ${formatRupees(wallet)}, which stays theirs.`,
      ]
    : [
        `${plain(name)} can sign in again.`,
        shopId && `To reinstate their shop too: shop reinstate ${shopId}`,
      ]
  console.log(lines.filter(Boolean).join('\n'))
}

export async function strikeReview(orderNumber: string, store: StoreOptions): Promise<void> {
  const serial = /^(?:PM[\s-]*)?(\d{1,15})$/i.exec(orderNumber.trim())?.[1]
  if (!serial) throw new Error('Give an order’s number, such as PM-10001.')
  await using database = await openExistingDatabase(store)
  if (!(await strikeReviewWords(database.db, Number(serial), new Date())))
    throw new Error(`There is no review of the order PM-${serial}.`)
  console.log(`The review of PM-${serial} now shows its stars and no words.`)
}

export async function changeSupportRole(
  change: 'grant' | 'revoke',
  userId: string,
  store: StoreOptions,
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const name = await setSupportRole(database.db, userId, change === 'grant', new Date())
  if (name === undefined)
    throw new Error(
      `There is no account with the id ${userId}. A person can copy theirs from Profile.`,
    )
  console.log(`${plain(name)} is ${change === 'grant' ? 'now' : 'no longer'} a support agent.`)
}
