import { z } from 'zod'

export type RazorpaySettings = {
  apiUrl: string
  keyId: string
  keySecret: string
  /** After a change of secret, Razorpay still signs its retries of older events with the old one. */
  webhookSecrets: string[]
}

const REQUIRED = ['RAZORPAY_KEY_ID', 'RAZORPAY_KEY_SECRET', 'RAZORPAY_WEBHOOK_SECRET'] as const

const secret = z.string().trim().min(1).optional()

/** Null where none of the required variables is set. */
export const razorpaySettings: z.ZodType<RazorpaySettings | null> = z
  .object({
    RAZORPAY_KEY_ID: z
      .string()
      .trim()
      .regex(/^rzp_\w+$/, 'Enter the key id, which starts with rzp_live_ or rzp_test_.')
      .optional(),
    RAZORPAY_KEY_SECRET: secret,
    RAZORPAY_WEBHOOK_SECRET: secret,
    RAZORPAY_OLD_WEBHOOK_SECRET: secret,
    RAZORPAY_API_URL: z
      .url()
      .regex(
        /^(https:|http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?(\/|$))/,
        'Use an https address: the key secret is sent to it.',
      )
      .default('https://api.razorpay.com/v1'),
  })
  .superRefine((env, context) => {
    const missing = REQUIRED.filter((name) => env[name] === undefined)
    if (missing.length === REQUIRED.length) return
    for (const name of missing)
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'Razorpay needs its key id, key secret and webhook secret together.',
      })
  })
  .transform((env) => {
    const { RAZORPAY_KEY_ID: keyId, RAZORPAY_KEY_SECRET: keySecret } = env
    if (!keyId || !keySecret) return null
    return {
      apiUrl: env.RAZORPAY_API_URL.replace(/\/$/, ''),
      keyId,
      keySecret,
      webhookSecrets: [env.RAZORPAY_WEBHOOK_SECRET, env.RAZORPAY_OLD_WEBHOOK_SECRET].flatMap(
        (value) => value ?? [],
      ),
    }
  })
