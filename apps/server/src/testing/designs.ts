import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { type DesignJob, routes } from '@printmarket/contract'
import type { Client } from './client.ts'

export async function finished(
  person: Client,
  started: { id: string } | Promise<{ id: string }>,
): Promise<DesignJob> {
  const { id } = await started
  for (;;) {
    const job = await person.call(routes.getDesignJob, { id })
    if (job.status !== 'running') return job
    await sleep(20)
  }
}

export function startGenerating(
  person: Client,
  prompt: string,
  productId = 'visiting-card',
  idempotencyKey: string = randomUUID(),
): Promise<{ id: string }> {
  return person.call(routes.generateDesigns, { idempotencyKey, body: { productId, prompt } })
}

export function generate(person: Client, prompt: string, productId?: string): Promise<DesignJob> {
  return finished(person, startGenerating(person, prompt, productId))
}

export async function creditsOf(person: Client): Promise<number> {
  return (await person.call(routes.getSubscription)).creditsLeft
}
