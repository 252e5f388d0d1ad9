import type { Voice } from './font-pairs.ts'

const inMukta = (weight: 400 | 700): Voice => ({
  latin: ['Mukta', weight],
  devanagari: ['Mukta', weight],
  weight,
})

/** The type of the marketplace's own paperwork. */
export const houseVoices = {
  text: inMukta(400),
  strong: inMukta(700),
  label: { ...inMukta(700), capitals: true, trackingEm: 0.06 },
  display: { latin: ['Poppins', 700], devanagari: ['Poppins', 700], weight: 700, leadingEm: 1.15 },
} satisfies Record<string, Voice>
