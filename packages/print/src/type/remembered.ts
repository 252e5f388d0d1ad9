import type { Voice } from './font-pairs.ts'

const MOST_REMEMBERED = 2000

/** Fitting a layout asks about the same text many times over, so recent answers are kept. */
export function remembered<T>(
  work: (text: string, voice: Voice) => T,
): (text: string, voice: Voice) => T {
  const byVoice = new WeakMap<Voice, Map<string, T>>()
  return (text, voice) => {
    const answers = byVoice.get(voice) ?? new Map<string, T>()
    const known = answers.get(text)
    if (known) return known
    if (answers.size >= MOST_REMEMBERED) answers.clear()
    const answer = work(text, voice)
    byVoice.set(voice, answers.set(text, answer))
    return answer
  }
}
