import type { Adjustments, Finding, PrintTarget } from '@printmarket/domain'
import type { Marks, Upload, Word } from '../../uploads/upload.ts'
import type { Drawing } from '../draw-side.ts'
import type { FittedSide } from '../fit.ts'

export type Side = FittedSide & Marks & Drawing

/** A file as it lies on the piece. */
type Job = { upload: Upload; target: PrintTarget; adjustments: Adjustments; sides: Side[] }

type Found = Omit<Finding, 'code'> | undefined

export type Check = (job: Job) => Found | Promise<Found>

const QUOTE_LENGTH = 30

/** The first run of words that offend, short enough for a message. */
export function quote(words: Word[], offends: (word: Word) => boolean): string {
  const rest = words.slice(words.findIndex(offends)).slice(0, QUOTE_LENGTH)
  const end = rest.findIndex((word) => !offends(word))
  const run = rest
    .slice(0, end < 0 ? undefined : end)
    .map(({ text }) => text)
    .join(' ')
  const shortened =
    run.length > QUOTE_LENGTH ? `${run.slice(0, QUOTE_LENGTH).replace(/ \S*$/, '')}…` : run
  // A font may map its letters to anything, and a database holds no NUL or half of a pair.
  return shortened.replace(/[\p{Cc}\p{Cs}\p{Co}\p{Cn}\p{Bidi_Control}]+/gu, '…')
}

/** Rounded down, so that a value just under a limit is never shown as the limit. */
export function floorTo(value: number, decimals: number): number {
  return Math.floor(value * 10 ** decimals + 0.05) / 10 ** decimals
}
