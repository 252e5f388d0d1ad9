import { readPrompt } from '../read-prompt.ts'

/**
 * A model-written prompt, its business name (empty if it gives none), and its contact details and
 * address with " | " between. `instructions` are its own words that must not be printed.
 */
export type Example = [prompt: string, business: string, contacts: string, instructions: string]

const bare = (text: string): string => text.toLowerCase().replace(/[ ,.()-]/g, '')
const sorted = (details: string[]): string =>
  details.filter(Boolean).map(bare).toSorted().join(' | ')

/** What the reader gets wrong. Spaces, commas and case are ignored in contacts, but not in the name. */
export function missesIn([prompt, business, contacts, instructions]: Example): string[] {
  const { words } = readPrompt(prompt)
  const { phones = [], email = '', site = '', gstin = '', upiId = '', address = '' } = words
  const found = sorted([...phones, email, site, gstin, upiId, ...address.split(' · ')])
  const printed = Object.values(words)
    .flat()
    .join(' ')
    .toLowerCase()
    .split(/[ ,.]+/)
  return [
    ...((words.business ?? '') === business ? [] : [`business: ${words.business}`]),
    ...(found === sorted(contacts.split(' | ')) ? [] : [`contacts: ${found}`]),
    ...instructions
      .split(' ')
      .filter((word) => word && printed.includes(word))
      .map((word) => `printed: ${word}`),
  ]
}
