import type { Paise } from '@printmarket/domain'
import { z } from 'zod'
import { type Problem, say, sayProblem } from './words/index.ts'

/** Every way in which the server says no, with its HTTP status. The words are in `words/`. */
export const refusalStatuses = {
  invalid_input: 400,
  bad_request: 400,
  signed_out: 401,
  profile_required: 401,
  account_suspended: 403,
  not_found: 404,
  seller_role_required: 403,
  shop_required: 403,
  shop_suspended: 403,
  shop_exists: 409,
  shop_not_public: 409,
  too_many_addresses: 409,
  too_many_listings: 409,
  cart_full: 409,
  own_shop: 409,
  unavailable: 409,
  cart_changed: 409,
  delivery_not_offered: 409,
  offline_not_accepted: 409,
  out_of_range: 409,
  price_changed: 409,
  insufficient_balance: 409,
  online_payment_off: 409,
  top_up_off: 409,
  payment_too_small: 409,
  idempotency_key_reused: 422,
  not_your_move: 403,
  stale_status: 409,
  payment_due: 409,
  proof_open: 409,
  proof_too_late: 409,
  proof_outdated: 409,
  too_many_proofs: 409,
  quote_closed: 409,
  not_your_quote: 403,
  not_delivered: 409,
  already_reviewed: 409,
  no_print_file: 409,
  too_many_sheets: 422,
  file_too_large: 413,
  file_empty: 422,
  file_wrong_type: 415,
  file_heic: 415,
  file_locked: 422,
  file_damaged: 422,
  file_too_complex: 422,
  file_too_many_pixels: 422,
  file_too_many_pages: 422,
  image_wrong_type: 415,
  insufficient_credits: 402,
  unsupported_script: 422,
  design_does_not_fit: 422,
  bad_picture: 422,
  change_not_understood: 422,
  change_has_no_effect: 422,
  design_failed: 503,
  design_timed_out: 503,
  support_role_required: 403,
  read_only_thread: 403,
  own_case: 403,
  account_gone: 409,
  daily_credit_cap: 409,
  earnings_too_low: 409,
  active_orders: 409,
  too_many_requests: 429,
  upload_quota: 429,
  try_again: 503,
  server_fault: 500,
} as const

export type RefusalCode = keyof typeof refusalStatuses

type Facts = {
  /** `fields` has a sentence for each path, such as `optionGroups.0.name`. */
  invalid_input: { fields: Record<string, string>; summary: string }
  bad_request: { detail: string }
  too_many_addresses: { limit: number }
  too_many_listings: { limit: number }
  cart_full: { limit: number }
  too_many_proofs: { limit: number }
  delivery_not_offered: { shopName: string }
  offline_not_accepted: { shopName: string }
  out_of_range: { sellerId: string; shopName: string; radiusKm: number; distanceM: number }
  price_changed: { total: Paise }
  insufficient_balance: { shortfall: Paise }
  /** The order as it now stands. */
  stale_status: { order: object }
  file_too_large: { limitMb: number }
  insufficient_credits: { needed: number; creditsLeft: number }
  unsupported_script: { letters: string }
  /** `field` is the longest of the design's words. */
  design_does_not_fit: { field: string }
  daily_credit_cap: { left: Paise }
  earnings_too_low: { chargeable: Paise }
  payment_too_small: { minimum: Paise }
  too_many_sheets: { limit: number }
  file_too_many_pages: { limit: number }
  file_too_many_pixels: { limitMegapixels: number }
  upload_quota: { limitMb: number }
  /** `orders` are their numbers, and `list` is those as one phrase. */
  active_orders: { orders: string[]; list: string }
}

export type FactsOf<C extends RefusalCode> = C extends keyof Facts ? Facts[C] : object

/** A named "no" with its facts. The server throws it, and the app's client throws it again. */
export class Refusal<C extends RefusalCode = RefusalCode> extends Error {
  readonly code: C
  readonly facts: FactsOf<C>

  constructor(code: C, facts: FactsOf<C>) {
    super(say(`refusals.${code}`, facts))
    this.code = code
    this.facts = facts
  }

  get status(): number {
    return refusalStatuses[this.code]
  }
}

export function refusal<C extends keyof Facts>(code: C, facts: Facts[C]): Refusal
export function refusal(code: Exclude<RefusalCode, keyof Facts>): Refusal
export function refusal(code: RefusalCode, facts: object = {}): Refusal {
  return new Refusal(code, facts)
}

export function isRefusal<C extends RefusalCode>(error: unknown, code: C): error is Refusal<C> {
  return error instanceof Refusal && error.code === code
}

export function invalidFields(fields: Record<string, string>): Refusal {
  const summary = Object.entries(fields).map(([field, words]) => `${field}: ${words}`)
  return refusal('invalid_input', { fields, summary: summary.join(' ') })
}

export function invalidField(field: string, problem: Problem, facts?: object): Refusal {
  return invalidFields({ [field]: sayProblem(problem, facts) })
}

export const refusalBody = z.looseObject({ code: z.string(), message: z.string() })

function isRefusalCode(code: string): code is RefusalCode {
  return code in refusalStatuses
}

/** The refusal in a reply's body, or null if the body is something else, such as a proxy's page. */
export function readRefusal(body: unknown): Refusal | null {
  const { data } = refusalBody.safeParse(body)
  return data && isRefusalCode(data.code) ? new Refusal(data.code, data) : null
}
