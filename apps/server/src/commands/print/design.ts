import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { changeInput, promptInput } from '@printmarket/contract'
import { renderPdf } from '@printmarket/print'
import { orRefuse } from '../../adapters/image-generator.ts'
import { parseOrRefuse } from '../../platform/validation.ts'
import {
  type Concept,
  generateConcepts,
  refineConcept,
} from '../../platform/workers/design-tasks.ts'
import { productNamed } from './print-input.ts'

type Options = { product: string; prompt: string; out: string; refine?: string }

const rendering = { encoding: 'png' } as const
/** The command dates its files alike, so that the same words always give the same bytes. */
const createdAt = new Date('2027-01-01T00:00:00Z')

async function write(
  path: string,
  { design, sides: [front], template, texts, needsName, leftOut }: Concept,
): Promise<void> {
  await writeFile(`${path}.pdf`, (await orRefuse(renderPdf(design, { createdAt }))).pdf)
  if (front) await writeFile(`${path}.png`, front.preview)
  await writeFile(
    `${path}.json`,
    JSON.stringify({ template, texts, needsName, leftOut, design }, null, 2),
  )
  console.log(`${path}.pdf`)
}

export async function design({ product, out, refine, ...options }: Options): Promise<void> {
  const { id: productId, categoryId, piece } = productNamed(product)
  const { prompt } = parseOrRefuse(promptInput, { productId, prompt: options.prompt })

  const concepts = await orRefuse(
    generateConcepts(
      {
        prompt,
        format: { categoryId, productId, size: piece.size },
        round: 0,
      },
      rendering,
    ),
  )
  const [first] = concepts
  const refined =
    first &&
    refine !== undefined &&
    (await orRefuse(
      refineConcept(first.design, parseOrRefuse(changeInput, { change: refine }).change, rendering),
    ))

  await mkdir(out, { recursive: true })
  for (const [index, concept] of concepts.entries())
    await write(join(out, `concept-${index + 1}`), concept)
  if (refined) await write(join(out, 'refined'), refined)
}
