import { createHmac, timingSafeEqual } from 'node:crypto'
import type { Webhook } from '../payment-provider.ts'

function isSigned(message: Buffer | string, secret: string, signature: unknown): boolean {
  if (typeof signature !== 'string' || !/^[\da-f]{64}$/.test(signature)) return false
  const expected = createHmac('sha256', secret).update(message).digest()
  return timingSafeEqual(expected, Buffer.from(signature, 'hex'))
}

export function isSignedWebhook({ body, headers }: Webhook, secrets: string[]): boolean {
  return secrets.some((secret) => isSigned(body, secret, headers['x-razorpay-signature']))
}

export function isSignedReturn(
  reference: string,
  query: Record<string, unknown>,
  keySecret: string,
): boolean {
  const message = [
    query.razorpay_payment_link_id,
    reference,
    query.razorpay_payment_link_status,
    query.razorpay_payment_id,
  ].join('|')
  return isSigned(message, keySecret, query.razorpay_signature)
}
