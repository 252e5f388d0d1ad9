import { type Refusal, refusal } from '@printmarket/contract'
import type { Design, Picture } from '@printmarket/print'
import type { Concept, DesignRequest, Problem } from '../platform/workers/design-tasks.ts'
import type { Workers } from '../platform/workers/pool.ts'

export const GENERATION_TIMEOUT_MS = 90_000

/** Whom the work is for, and their logo or photo. */
export type Commission = { userId: string; picture?: Picture }

/** Whatever makes designs. A refusal says what the customer can change; any other error is a fault. */
export type ImageGenerator = {
  generate(request: DesignRequest, commission: Commission): Promise<Concept[]>
  refine(design: Design, change: string, commission: Commission): Promise<Concept>
  /** Draws a design whose words, size or picture have been set directly. */
  draw(design: Design, commission: Commission): Promise<Concept>
  print(design: Design, createdAt: Date, commission: Commission): Promise<Uint8Array>
}

function refusalOf(found: Problem): Refusal {
  if (found.problem === 'unsupported_script')
    return refusal(found.problem, { letters: found.letters })
  return found.problem === 'does_not_fit'
    ? refusal('design_does_not_fit', { field: found.longest })
    : refusal(found.problem)
}

function isProblem(result: object): result is Problem {
  return 'problem' in result
}

export async function orRefuse<Result extends object>(
  work: Promise<Result | Problem>,
): Promise<Result> {
  const result = await work
  if (isProblem(result)) throw refusalOf(result)
  return result
}

/** Our own design engine, in the pool of child processes. It calls no model and no network. */
export function localGenerator(workers: Workers): ImageGenerator {
  const ms = GENERATION_TIMEOUT_MS
  return {
    generate: (request, { picture, userId }) =>
      orRefuse(workers.run('generateConcepts', [request, { picture }], ms, userId)),
    refine: (design, change, { picture, userId }) =>
      orRefuse(workers.run('refineConcept', [design, change, { picture }], ms, userId)),
    draw: (design, { picture, userId }) =>
      orRefuse(workers.run('drawConcept', [design, { picture }], ms, userId)),
    print: async (design, createdAt, { picture, userId }) =>
      (await orRefuse(workers.run('renderPdf', [design, { picture, createdAt }], ms, userId))).pdf,
  }
}
