import type { Paise } from './money.ts'
import { plainDigits } from './typed-text.ts'

function compact(text: string): string {
  return plainDigits(text).replace(/[\s-]/g, '').toUpperCase()
}

/** A GSTIN's last character checks the other fourteen, by Luhn's rule in base 36. */
function gstinCheckCharacter(first14: string): string {
  const total = first14.split('').reduce((sum, character, at) => {
    const weighted = parseInt(character, 36) * (at % 2 === 0 ? 1 : 2)
    return sum + Math.floor(weighted / 36) + (weighted % 36)
  }, 0)
  return ((36 - (total % 36)) % 36).toString(36).toUpperCase()
}

export function parseGstin(text: string): string | null {
  const gstin = compact(text).replace(/^GST(IN)?:?/, '')
  const wellFormed = /^\d{2}[A-Z\d]{13}$/.test(gstin)
  return wellFormed && gstin.endsWith(gstinCheckCharacter(gstin.slice(0, 14))) ? gstin : null
}

export function parseIfsc(text: string): string | null {
  // Its fifth character is always zero, and is often typed as the letter.
  const ifsc = compact(text).replace(/^(.{4})O/, (_, bank: string) => `${bank}0`)
  return /^[A-Z]{4}0[A-Z\d]{6}$/.test(ifsc) ? ifsc : null
}

export function parseAccountNumber(text: string): string | null {
  return /^\d{9,18}$/.exec(compact(text))?.[0] ?? null
}

export function parseUpiId(text: string): string | null {
  const upiId = plainDigits(text)
    .replace(/\s*@\s*/, '@')
    .toLowerCase()
  return /^[a-z\d][\w.-]+@[a-z][a-z\d]+$/.test(upiId) ? upiId : null
}

/** Opens any UPI app with the payee and the amount, which it takes in rupees, filled in. */
export function upiLink(
  payee: { upiId: string; name: string },
  amount: Paise,
  note: string,
): string {
  const rupees = `${Math.floor(amount / 100)}.${String(amount % 100).padStart(2, '0')}`
  return `upi://pay?pa=${payee.upiId}&pn=${encodeURIComponent(payee.name)}&am=${rupees}&cu=INR&tn=${encodeURIComponent(note)}`
}
