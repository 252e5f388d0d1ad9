import { test as isLink } from 'linkifyjs'
import { DIGIT_RUN, replacePhones } from './find-phones.ts'

export type Contact = { field: 'phones' | 'email' | 'site' | 'gstin' | 'upiId'; value: string }

/** Each contact leaves one private-use character behind, which says where it stood and which it was. */
const FIRST_MARK = 0xe000

export function contactAt(mark: string, contacts: Contact[]): Contact | undefined {
  return contacts[mark.charCodeAt(0) - FIRST_MARK]
}

/** Without "www", only these endings make a site: "sweets.call" and "B.Com" are none. */
const BARE_SITE =
  /^[^/]{2,}\.(?:com|in|org|net|co|io|biz|info|me|app|dev|ai|shop|store|online|site|studio|tech|xyz|edu|ee|ly|cafe|clinic|art|design|life|club|fit|photo|events)(?:\/|$)/i

function site(typed: string): string | undefined {
  if (!isLink(typed, 'url') || !(/^(?:https?:|www\.)/i.test(typed) || BARE_SITE.test(typed)))
    return undefined
  return typed.replace(/^https?:\/\/|\/$/gi, '').replace(/^[^/]+/, (host) => host.toLowerCase())
}

const lower = (typed: string): string => typed.toLowerCase().replaceAll(' ', '')
const instagram = (typed: string): string =>
  `instagram.com/${/[\w.]+$/.exec(lower(typed.replace(/^.*[ :@]/, '')))?.[0]}`

/** In order, so that an email's domain is not taken for a site, nor a UPI id's digits for a phone. */
const FINDERS: [Contact['field'], RegExp, (typed: string) => string | undefined][] = [
  [
    'email',
    /(?<![\w.+])\w[\w.+-]{0,63}(?:@| @ ?(?=gmail|yahoo)|@ )[a-z\d-]{1,63}(?:\.[a-z\d-]{2,63}){1,4}/gi,
    lower,
  ],
  ['upiId', /(?<![\w.])\w[\w.-]{1,63}@[a-z]{2,20}\b/gi, lower],
  [
    'gstin',
    /\b\d\d ?[a-z]{5} ?\d{4} ?[a-z] ?[a-z\d]{3}\b/gi,
    (typed) => lower(typed).toUpperCase(),
  ],
  [
    'site',
    /(?<![\w.-])(?:https?:\/\/)?[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){1,5}(?:\/(?:[\w./?=&%#@+-]{0,200}[\w/])?)?/gi,
    site,
  ],
  [
    'site',
    /\b(?:insta(?:gram)?|ig)(?: id| handle)?(?: is)?(?: ?[:-] ?@?| @| (?=\w{1,30}[._]\w))[\w.]{1,29}\w/gi,
    instagram,
  ],
  ['site', /(?<![\w@])@[a-z_][\w.]{1,28}\w/gi, lower],
]

/** Takes the contact details out of clean text, each in the form in which it is printed. */
export function findContacts(text: string): { rest: string; contacts: Contact[] } {
  const contacts: Contact[] = []
  const mark = (field: Contact['field'], value: string): string =>
    ` ${String.fromCharCode(FIRST_MARK + contacts.push({ field, value }) - 1)} `
  const rest = FINDERS.reduce(
    (left, [field, pattern, tidy]) =>
      left.replace(pattern, (typed) => {
        const value = tidy(typed)
        return value ? mark(field, value) : typed
      }),
    text,
  )
    // "9876543210/9876543211" and "Mob9876543210".
    .replace(/(?<=\d{5})\/(?=\+?\d{3})|(?<=\p{L})(?=\d{10})/gu, ' ')
    .replace(DIGIT_RUN, (run) => replacePhones(run, (phone) => mark('phones', phone)))
  return { rest, contacts }
}
