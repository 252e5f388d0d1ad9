import { z } from 'zod'
import { paise } from '../fields.ts'
import type { Route } from '../route.ts'

export const deletionInput = z.object({
  confirmation: z.string().trim().toUpperCase().pipe(z.literal('DELETE')),
})

/** `owed` is the wallet and the shop's unpaid earnings, which the operator repays by hand. */
const consequences = z.object({
  activeOrders: z.array(z.string()),
  owed: paise,
  /** Offline payments that shops have yet to return, which is between the person and those shops. */
  dueFromShops: paise,
})

export const deletionRoutes = {
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'The orders that block deletion, and the money that would be repaid',
    access: 'account',
    reply: consequences,
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete the account and erase its personal data',
    access: 'account',
    body: deletionInput,
    reply: consequences.pick({ owed: true }),
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download one’s own data as JSON',
    access: 'account',
    reply: 'file',
  },
} as const satisfies Record<string, Route>
