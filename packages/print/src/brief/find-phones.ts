import { formatPhone, parsePhone } from '@printmarket/domain'

/** Groups of digits with at most a little punctuation between, and perhaps "/11" for a second line. */
export const DIGIT_RUN =
  /(?<![\p{L}\d₹/])\(?(?:\+ ?)?\(?\d+(?:[ ().-]{1,3}\d+){0,40}(?:\/\d{1,2}(?!\d))?/gu
const DATE = /^\d{1,2}[.-]\d{1,2}[.-]\d{2,4}(?:\D|$)/
const MOST_GROUPS = 6

/** "98765 43210", "020 2567 8901", or with the country's code if it was typed. */
function tidy(typed: string): string | undefined {
  const digits = typed.replace(/\D/g, '')
  if (digits.length < 8 || digits.length > 15 || DATE.test(typed)) return undefined
  const number = parsePhone(typed)
  if (!number) return /^1800\d{6,7}$/.test(digits) ? typed : undefined
  // Many area codes also start mobile numbers, so a landline keeps the break that it was typed with.
  const [, area, line] = /^\(?(0\d{2,4})[ ).-]{1,3}(\d{6,7})$/.exec(typed) ?? []
  if (area) return `${area} ${line}`
  const printed = formatPhone(number)
  return digits.length > 11 ? printed : printed.replace('+91 ', digits.length === 11 ? '0' : '')
}

/** The first phone number that these groups start with, and how many groups it takes. */
function firstPhone(groups: string[]): { phone: string; length: number } | undefined {
  for (let length = 1; length <= Math.min(groups.length, MOST_GROUPS); length++) {
    const phone = tidy(
      groups
        .slice(0, length)
        .join('')
        .replace(/^[ ).-]+/, ''),
    )
    if (phone) return { phone, length }
  }
  // A number with a digit missing, or with no area code, is still the customer's to correct.
  const typed = groups.join('').replace(/^[ ).-]+/, '')
  const alone = /^\D{0,3}(\d{7,13})$/.exec(groups[0] ?? '')?.[1]
  if (alone) return { phone: alone, length: 1 }
  return /^(?:\+[\d -]{9,16}|\d{4,5} \d{4,6}|0\d{2,4}[ -]\d{5,8})$/.test(typed)
    ? { phone: typed, length: groups.length }
    : undefined
}

/** Replaces each phone number in a run of digits, which may also hold a PIN code or a house number. */
export function replacePhones(run: string, replace: (phone: string) => string): string {
  const [main = '', secondLine] = run.split('/')
  const groups = main.match(/\D{0,4}\d+/g) ?? []
  let rest = ''
  let ending = secondLine ? `/${secondLine}` : ''
  for (let start = 0; start < groups.length;) {
    const isPinCode = /^\d{6}$/.test(groups[start] ?? '') && firstPhone(groups.slice(start + 1))
    const found = isPinCode ? undefined : firstPhone(groups.slice(start))
    const endsRun = found && start + found.length === groups.length
    rest += found ? replace(found.phone + (endsRun ? ending : '')) : groups[start]
    if (endsRun) ending = ''
    start += found?.length ?? 1
  }
  return rest + ending
}
