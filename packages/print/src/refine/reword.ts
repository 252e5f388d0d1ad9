import type { Words } from '../brief/brief.ts'
import { nameCase, sentenceCase } from '../brief/capitals.ts'
import type { Contact } from '../brief/find-contacts.ts'
import { leading, textOf, trimmed } from '../brief/phrases.ts'
import { readPrompt } from '../brief/read-prompt.ts'
import { type ChangeTerm, isCommand } from './change-terms.ts'

type Field = keyof Words
type Reader = (terms: ChangeTerm[], words: Words) => Words | undefined

const TEXT_FIELDS = [
  'business',
  'person',
  'title',
  'trade',
  'tagline',
  'offer',
  'dates',
  'address',
] as const
const NAMES = new Set<Field>(['business', 'person', 'title', 'trade', 'address'])

const says = (terms: ChangeTerm[], verb: ChangeTerm['verb']): boolean =>
  terms.some((term) => term.verb === verb)
const isSmall = (term: ChangeTerm): boolean => Boolean(term.filler ?? term.link ?? term.verb)
const isSame = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase()
const lastDigits = (phone: string): string => phone.replace(/\D/g, '').slice(-10)
const itemsOf = (text: string): string[] =>
  text
    .split(/, ?| and | aur /)
    .filter(Boolean)
    .map((item) => nameCase(item.trim()))

/** Hinglish ends a value with its verb: "… kar do". */
const isClosing = (term: ChangeTerm): boolean =>
  !term.quoted &&
  /^(?:kar\w*|kro|kijiye|do|de|dena|likho?|rakho|daa?lo?|jodo|add|badal|badlo|hai|hona|chahiye|please|pl[sz]|thanks|instead|करो|कर|दो|करें|लिखो)$/.test(
    term.key,
  )

/** "Something catchy" and "in Hindi" say what the words should be like, and are not the words. */
function describesWording(value: ChangeTerm[]): boolean {
  const [first, second] = value
  if (!first || first.quoted) return false
  return (
    /^(?:something|anything|kuch|koi|not|more|less)$/.test(first.key) ||
    value.every((term) => term.wording ?? term.mood ?? isSmall(term)) ||
    Boolean(first.key === 'in' && second?.wording)
  )
}

function withContact(words: Words, { field, value }: Contact, isAdded: boolean): Words {
  if (field !== 'phones') return { ...words, [field]: value }
  const others = isAdded
    ? (words.phones ?? []).filter((phone) => lastDigits(phone) !== lastDigits(value))
    : []
  return { ...words, phones: [...others, value] }
}

/** "add 98765 43210", "email is a@b.in", "change 98765 43210 to 91234 56789", "remove 98765 43210". */
const contacts: Reader = (terms, words) => {
  const given = terms.flatMap((term) => term.contact ?? [])
  if (given.length === 0 || !terms.every((term) => term.contact ?? isCommand(term)))
    return undefined
  const isOld = (phone: string): boolean =>
    given.some(({ value }) => lastDigits(value) === lastDigits(phone))
  const kept = words.phones?.filter((phone) => !isOld(phone))
  if (says(terms, 'remove'))
    return given.reduce(
      (rest, { field }) => ({ ...rest, [field]: field === 'phones' ? kept : undefined }),
      words,
    )
  const fresh = given.filter(
    ({ value }) => !words.phones?.some((phone) => lastDigits(phone) === lastDigits(value)),
  )
  const isSwap = fresh.length > 0 && fresh.length < given.length && !says(terms, 'add')
  const isAdded =
    isSwap || says(terms, 'add') || terms.some((term) => /^(?:another|second|bhi)$/.test(term.key))
  return (isSwap ? fresh : given).reduce(
    (rest, contact, index) =>
      withContact(
        rest,
        contact,
        isAdded || given.slice(0, index).some(({ field }) => field === 'phones'),
      ),
    isSwap ? { ...words, phones: kept } : words,
  )
}

/** "remove the email", "remove jalebi from the list", "remove the second number". */
const removal: Reader = (terms, words) => {
  if (!says(terms, 'remove')) return undefined
  const fields = terms.flatMap((term) => term.field ?? [])
  if (fields.length > 0 && terms.every((term) => term.field ?? isSmall(term))) {
    if (terms.some((term) => term.key === 'second'))
      return fields.includes('phones')
        ? { ...words, phones: words.phones?.toSpliced(1, 1) }
        : undefined
    return fields.reduce((rest, field) => ({ ...rest, [field]: undefined }), words)
  }
  const text = textOf(trimmed(terms, (term) => term.field ?? isSmall(term)))
  if (words.goods?.some((item) => isSame(item, text)))
    return { ...words, goods: words.goods.filter((item) => !isSame(item, text)) }
  return replaced(words, text, '')
}

/** The words with one whole word or phrase exchanged, in the first field that has it. */
function replaced(words: Words, old: string, stead: string): Words | undefined {
  const find = (text = ''): number =>
    ` ${text.toLowerCase().replaceAll(',', ' ')} `.indexOf(
      ` ${old.toLowerCase().replaceAll(',', ' ')} `,
    )
  const swap = (text: string, put: string): string =>
    (text.slice(0, find(text)) + put + text.slice(find(text) + old.length)).replace(
      /^[ ,]+|[ ,]{1,3}$| (?=[ ,])|,(?= ,)/g,
      '',
    )
  if (!old) return undefined
  const field = TEXT_FIELDS.find((name) => find(words[name]) !== -1)
  if (field)
    return {
      ...words,
      [field]: swap(words[field] ?? '', NAMES.has(field) ? nameCase(stead) : stead),
    }
  if (!words.goods?.some((item) => find(item) !== -1)) return undefined
  return {
    ...words,
    goods: words.goods.map((item) => (find(item) === -1 ? item : swap(item, nameCase(stead)))),
  }
}

/** "replace Pune with Nashik", "20% ki jagah 30%", "Verma instead of Sharma". */
const exchange: Reader = (terms, words) => {
  const turn = terms.findIndex(
    (term) => term.jagah ?? term.instead ?? (term.link && says(terms, 'change')),
  )
  if (turn === -1) return undefined
  const before = textOf(
    trimmed(terms.slice(0, turn), (term) => term.field ?? isSmall(term), isSmall),
  )
  const after = textOf(trimmed(terms.slice(turn + 1), () => false, isClosing))
  if (!before || !after) return undefined
  return terms[turn]?.instead ? replaced(words, after, before) : replaced(words, before, after)
}

function withText(
  words: Words,
  field: Field,
  value: ChangeTerm[],
  isAdded: boolean,
): Words | undefined {
  const text = textOf(value)
  if (!/[\p{L}\p{N}]/u.test(text) || value.some((term) => term.contact)) return undefined
  if (field === 'goods')
    return {
      ...words,
      goods: [...new Set([...((isAdded && words.goods) || []), ...itemsOf(text)])],
    }
  if (!TEXT_FIELDS.some((name) => name === field)) return undefined
  if (value.every((term) => term.quoted)) return { ...words, [field]: text }
  return { ...words, [field]: NAMES.has(field) ? nameCase(text) : sentenceCase(text) }
}

/** "change the name to X", "add tagline X", "pata X kar do". */
const fieldThenValue: Reader = (terms, words) => {
  const at = leading(terms, isSmall)
  const field = terms[at]?.field
  if (!field) return undefined
  const after = terms.slice(at + 1)
  const linked = leading(
    after,
    (term, index) =>
      (term.link && (index === 0 || after[index - 1]?.key !== 'to')) ||
      (term.verb === 'change' && term.key !== 'new' && !after[index - 1]?.link) ||
      term.key === 'ko',
  )
  const value = trimmed(after.slice(linked), () => false, isClosing)
  const command = terms.filter((term) => !value.includes(term))
  // Without a link or a verb, "make the name sparkle" would rename the shop.
  const isPlain =
    command.some((term) => term.link ?? term.verb) ||
    value.some((term) => term.quoted) ||
    (!command.some((term) => term.key === 'make') &&
      value.length > 1 &&
      field in readPrompt(textOf(value)).words)
  const isRemark =
    value.every(isCommand) ||
    value[0]?.too ||
    describesWording(value) ||
    (command.some((term) => /^(?:is|should be|be)$/.test(term.key)) &&
      value.some((term) => term.way ?? term.instead))
  return isPlain && !isRemark ? withText(words, field, value, says(command, 'add')) : undefined
}

/** "add X as the tagline", "add kaju katli to the list". */
const valueThenField: Reader = (terms, words) => {
  const field = terms.at(-1)?.field
  const link = terms.findLastIndex((term) => /^(?:as|to|in)$/.test(term.key))
  if (!field || link < 1 || !terms.slice(link, -1).every(isSmall)) return undefined
  const value = trimmed(terms.slice(0, link), isSmall, () => false)
  const present = words[field]
  if (terms[link]?.key === 'as' || field === 'goods' || !present)
    return withText(words, field, value, true)
  return says(terms, 'add')
    ? withText(
        words,
        field,
        [
          { text: `${String(present)}${field === 'address' ? ',' : ''}`, gap: '', key: '' },
          ...value,
        ],
        true,
      )
    : undefined
}

/** "add 20% off", "write since 1985": the value itself shows which field it is. */
const valueAlone: Reader = (terms, words) => {
  if (!says(terms, 'add')) return undefined
  const value = trimmed(terms, isSmall, isClosing)
  const read = readPrompt(textOf(value)).words
  const field = (['offer', 'dates', 'address', 'tagline'] as const).find((name) => read[name])
  if (field) return withText(words, field, value, true)
  return value.length === 1 && value[0]?.quoted
    ? withText(words, words.tagline ? 'goods' : 'tagline', value, true)
    : undefined
}

/** The words after a clause that adds, changes or removes some, if it is such a clause. */
export function reword(terms: ChangeTerm[], words: Words): Words | undefined {
  for (const read of [contacts, removal, exchange, fieldThenValue, valueThenField, valueAlone]) {
    const changed = read(terms, words)
    if (changed) return changed
  }
  return undefined
}
