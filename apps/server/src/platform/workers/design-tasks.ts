import { isDeepStrictEqual } from 'node:util'
import {
  applyEdits,
  type Design,
  type DesignProblem,
  type Format,
  type Picture,
  type Previews,
  proposeDesigns,
  readChange,
  readPrompt,
  renderPreviews,
} from '@printmarket/print'

export type Concept = Previews & { design: Design }
export type Problem = DesignProblem | { problem: 'change_not_understood' | 'change_has_no_effect' }
/** `round` counts the times that this prompt has been answered before. */
export type DesignRequest = { prompt: string; format: Format; round: number }
export type Rendering = { picture?: Picture; encoding?: 'webp' | 'png' }

export async function drawConcept(
  design: Design,
  rendering: Rendering,
): Promise<Concept | Problem> {
  const previews = await renderPreviews(design, rendering)
  return 'problem' in previews ? previews : { ...previews, design }
}

/** A direction that cannot hold the words is left out. Only if none can is that the answer. */
export async function generateConcepts(
  { prompt, format, round }: DesignRequest,
  rendering: Rendering,
): Promise<Concept[] | Problem> {
  const drawn = await Promise.all(
    proposeDesigns(readPrompt(prompt), format, round).map((design) =>
      drawConcept(design, rendering),
    ),
  )
  const concepts = drawn.flatMap((concept) => ('problem' in concept ? [] : concept))
  const problem = drawn.find((concept) => 'problem' in concept)
  return problem && concepts.length === 0 ? problem : concepts
}

export async function refineConcept(
  design: Design,
  change: string,
  rendering: Rendering,
): Promise<Concept | Problem> {
  const edits = readChange(change, design.words)
  if (!edits) return { problem: 'change_not_understood' }
  const refined = applyEdits(design, edits)
  // Compared as they would be stored, where a field that is undefined is absent.
  const isSame = isDeepStrictEqual(JSON.parse(JSON.stringify(refined)), design)
  return isSame ? { problem: 'change_has_no_effect' } : drawConcept(refined, rendering)
}
