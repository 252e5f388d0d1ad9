import type { PrintFormat } from './print-area.ts'

/** What a file is for. `side` marks a file that holds only the back of the piece. */
export type PrintTarget = PrintFormat & { side?: 'back' }

/** Well above real jobs: a 10 × 4 ft banner at 150 ppi has 130 megapixels. */
export const uploadLimits = { megapixels: 250, pages: 2000 } as const

/** A serious finding needs the customer's tick. None of them stops an order. */
export const severities = ['note', 'warning', 'serious'] as const
export type Severity = (typeof severities)[number]

export const findingCodes = [
  'low_resolution',
  'wrong_shape',
  'no_bleed',
  'near_edge',
  'font_missing',
  'small_text',
  'thin_line',
  'page_count',
  'blank_page',
  'rgb_colour',
] as const
export type FindingCode = (typeof findingCodes)[number]

/** `facts` fill in its words, and `facts.context` chooses between wordings of one code. */
export type Finding = {
  code: FindingCode
  severity: Severity
  facts: Record<string, string | number>
}

export const rotations = [0, 90, 180, 270] as const
export const scalings = ['fit', 'fill'] as const

/** How a file is laid on the piece. The file itself never changes. */
export type Adjustments = {
  /** Degrees clockwise. */
  rotation: (typeof rotations)[number]
  /** `fit` shows all of the file, and `fill` covers all of the piece. */
  scaling: (typeof scalings)[number]
  /** Mirrors the file's edges into whatever bleed it lacks. */
  extendBleed: boolean
  /** The page for the front, then the one for the back, counted from 1. */
  pages: number[]
}

export function needsTick(findings: readonly Finding[]): boolean {
  return findings.some(({ severity }) => severity === 'serious')
}
