import { amountBetween, typedRupees } from '@printmarket/contract'
import {
  BASIS_POINTS,
  defaultCourierRates,
  defaultPlanPrices,
  parseScaled,
} from '@printmarket/domain'
import { z } from 'zod'
import type { Settings } from '../context.ts'
import { countBetween, readEnvironment } from './environment.ts'

/** Scripts drive the demo far faster than any person could. */
const DEMO_REQUESTS_PER_MINUTE = 120_000
/** A mobile network puts many people behind one address. */
const ADDRESS_ALLOWANCE = 10

const fee = typedRupees.pipe(amountBetween(0, 1_000_000))
const price = typedRupees.pipe(amountBetween(100, 100_000_000))
const rate = countBetween(1, 1e12)
/** Whoever can answer at this address can sign in as anybody. */
const keysUrl = z
  .string()
  .refine(
    (url) => URL.canParse(url) && /^(https:\/\/|http:\/\/127\.0\.0\.1(:\d+)?\/)/.test(url),
    'Enter an https address.',
  )
const percent = z
  .string()
  .transform((text) => parseScaled(text.replace('%', ''), 2))
  .pipe(z.int('Enter a percentage, such as 2.5.').max(BASIS_POINTS, 'Enter at most 100.'))

const environment = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_IDS: z.string().default(''),
  GOOGLE_KEYS_URL: keysUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
  COURIER_BASE_RUPEES: fee.default(defaultCourierRates.base),
  COURIER_PER_KG_RUPEES: fee.default(defaultCourierRates.perStartedKg),
  COMMISSION_PERCENT: percent.default(0),
  ANSWER_WITHIN_HOURS: countBetween(1, 720).default(72),
  PAYABLE_AFTER_DAYS: countBetween(0, 90).default(7),
  BASIC_PLAN_RUPEES: price.default(defaultPlanPrices.basic),
  PRO_PLAN_RUPEES: price.default(defaultPlanPrices.pro),
  SUPPORT_CREDIT_CAP_RUPEES: price.default(500_000),
  SUPPORT_DAILY_CAP_RUPEES: price.default(2_500_000),
  RATE_LIMIT_PER_MINUTE: rate.optional(),
  ADDRESS_RATE_LIMIT_PER_MINUTE: rate.optional(),
  UPLOAD_MB_PER_DAY: countBetween(1, 1_000_000).default(1000),
  EXPO_PUSH_URL: z.url().default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
})

export type OperatorSettings = Omit<Settings, 'mode' | 'topUps'> & {
  googleClientIds: string[]
  googleKeysUrl: string
  expoPush: { url: string; accessToken?: string }
}

function settingsOf(env: z.output<typeof environment>, usualRate: number): OperatorSettings {
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId = null } = env
  return {
    google: webClientId ? { webClientId, iosClientId } : null,
    googleClientIds: [
      webClientId,
      iosClientId,
      ...env.GOOGLE_ANDROID_CLIENT_IDS.split(/[\s,]+/),
    ].flatMap((id) => id || []),
    googleKeysUrl: env.GOOGLE_KEYS_URL,
    courier: { base: env.COURIER_BASE_RUPEES, perStartedKg: env.COURIER_PER_KG_RUPEES },
    commissionBasisPoints: env.COMMISSION_PERCENT,
    answerWithinHours: env.ANSWER_WITHIN_HOURS,
    payableAfterDays: env.PAYABLE_AFTER_DAYS,
    planPrices: { basic: env.BASIC_PLAN_RUPEES, pro: env.PRO_PLAN_RUPEES },
    creditCaps: { each: env.SUPPORT_CREDIT_CAP_RUPEES, daily: env.SUPPORT_DAILY_CAP_RUPEES },
    requestsPerMinute: {
      perAccount: env.RATE_LIMIT_PER_MINUTE ?? usualRate,
      perAddress:
        env.ADDRESS_RATE_LIMIT_PER_MINUTE ??
        env.RATE_LIMIT_PER_MINUTE ??
        usualRate * ADDRESS_ALLOWANCE,
    },
    uploadMbPerDay: env.UPLOAD_MB_PER_DAY,
    expoPush: { url: env.EXPO_PUSH_URL, accessToken: env.EXPO_ACCESS_TOKEN },
  }
}

/** The settings that every mode shares. `usualRate` is an account's requests a minute, unless one is set. */
export function sharedEnvironment(usualRate: number): z.ZodType<OperatorSettings> {
  return environment.transform((env) => settingsOf(env, usualRate))
}

/** Reads the demo's settings, or names each one that is wrong. */
export function readSettings(variables: NodeJS.ProcessEnv): OperatorSettings {
  return readEnvironment({ shared: sharedEnvironment(DEMO_REQUESTS_PER_MINUTE) }, variables).shared
}
