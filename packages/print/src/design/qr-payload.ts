import { parsePhone } from '@printmarket/domain'
import type { QrKind, Words } from '../brief/brief.ts'

type Code = { payload: string; caption: string }

function mecardField(name: string, value: string | undefined): string {
  return value ? `${name}:${value.replace(/[\\;:,"]/g, '\\$&')};` : ''
}

const codes: Record<QrKind, (words: Words) => Code | undefined> = {
  upi: ({ upiId, business }) => {
    // Percent-encoding makes a name in an Indian script nine times as long, and the code too dense.
    const payee =
      business && /^[ -~]{1,40}$/.test(business) ? `&pn=${encodeURIComponent(business)}` : ''
    const address = encodeURIComponent(upiId ?? '').replace('%40', '@')
    return upiId
      ? { payload: `upi://pay?pa=${address}${payee}&cu=INR`, caption: 'Scan to pay' }
      : undefined
  },
  site: ({ site }) =>
    site
      ? { payload: /^https?:\/\//i.test(site) ? site : `https://${site}`, caption: 'Scan to visit' }
      : undefined,
  // MECARD is about half the size of a vCard, and phone cameras read both.
  contact: ({ person, business, phones = [], email }) => {
    const numbers = phones
      .slice(0, 2)
      .map((phone) => mecardField('TEL', parsePhone(phone) ?? phone))
    const payload = `MECARD:${mecardField('N', person ?? business)}${numbers.join('')}${mecardField('EMAIL', email)};`
    return phones.length > 0 || email ? { payload, caption: 'Scan to save' } : undefined
  },
}

/** The code of this kind, unless the words lack what it would hold. */
export function qrCode(kind: QrKind, words: Words): Code | undefined {
  return codes[kind](words)
}

export function bestQrKind(words: Words): QrKind | undefined {
  return (['upi', 'site', 'contact'] as const).find((kind) => qrCode(kind, words))
}
