import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { plainDigits } from './typed-text.ts'

/** The E.164 form of a number however it was typed, Indian unless it says otherwise. Null if it is none. */
export function parsePhone(text: string): string | null {
  const typed = plainDigits(text).replace(/^\(\+/, '+(')
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'IN', extract: false })
  if (!phone?.isValid()) return null
  // India's plan also has short service numbers, on which nobody can be reached about an order.
  return phone.country === 'IN' && phone.nationalNumber.length !== 10 ? null : phone.number
}

/** +91 98765 43210 */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164
}
