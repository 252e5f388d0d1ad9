import { plainDigits } from '@printmarket/domain'
import { z } from 'zod'
import { blankOr, gstin, id, lat, lng, phone, nameText } from '../fields.ts'
import { pageOf } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'

const chosenRole = z.enum(['customer', 'seller'])
const role = z.enum([...chosenRole.options, 'support'])
export type Role = z.infer<typeof role>

const user = z.object({
  id,
  name: z.string(),
  phone: z.string(),
  roles: z.array(role),
  shopId: id.nullable(),
  /** Printed on the person's receipts. */
  gstin: z.string().nullable(),
})
export type User = z.infer<typeof user>

export const profileInput = z.object({
  role: chosenRole,
  name: nameText(80),
  phone,
  gstin: blankOr(gstin).optional(),
})

const postcode = z
  .string()
  .max(20)
  .transform((text) => plainDigits(text).replace(/[\s-]/g, ''))

export const addressInput = z.object({
  label: nameText(40),
  line: nameText(200),
  city: nameText(80),
  postcode: postcode.pipe(z.string().regex(/^[1-9]\d{5}$/, because('postcode'))),
  lat,
  lng,
})

export const address = addressInput.extend({ id, postcode: z.string() })
export type Address = z.infer<typeof address>

export const accountRoutes = {
  createSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Trade a Google ID token for a revocable token',
    access: 'identity',
    reply: z.object({ token: z.string(), user: user.nullable() }),
  },
  endSession: {
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'Sign out, revoking this token',
    access: 'identity',
  },
  createProfile: {
    method: 'POST',
    path: '/me',
    summary: 'Create the profile on first sign-in',
    access: 'identity',
    body: profileInput,
    reply: user,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Read the profile',
    access: 'account',
    reply: user,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, phone or GSTIN, or take on another role',
    access: 'account',
    body: profileInput.partial(),
    reply: user,
  },
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: 'List all saved addresses, oldest first',
    access: 'account',
    reply: pageOf(address),
  },
  createAddress: {
    method: 'POST',
    path: '/addresses',
    summary: 'Save an address',
    access: 'account',
    body: addressInput,
    reply: address,
  },
  updateAddress: {
    method: 'PATCH',
    path: '/addresses/:id',
    summary: 'Change an address',
    access: 'account',
    body: addressInput.partial(),
    reply: address,
  },
  deleteAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Remove an address. Orders keep their own copy.',
    access: 'account',
  },
} as const satisfies Record<string, Route>
