import type { Voice } from './font-pairs.ts'

function voicesReading(
  direction: 'ltr' | 'rtl',
): Record<'text' | 'strong' | 'label' | 'display', Voice> {
  const voiceOf = (family: string, weight: 400 | 700): Voice => ({
    latin: [family, weight],
    devanagari: [family, weight],
    weight,
    direction,
  })
  return {
    text: voiceOf('Mukta', 400),
    strong: voiceOf('Mukta', 700),
    label: { ...voiceOf('Mukta', 700), capitals: true, trackingEm: 0.06 },
    display: { ...voiceOf('Poppins', 700), leadingEm: 1.15 },
  }
}

/** The type of the marketplace's own paperwork. */
export const houseVoices = voicesReading('ltr')
export const urduHouseVoices = voicesReading('rtl')
