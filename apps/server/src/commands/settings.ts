import { amountBetween, typedCount, typedRupees } from '@printmarket/contract'
import {
  BASIS_POINTS,
  defaultCourierRates,
  defaultPlanPrices,
  parseScaled,
} from '@printmarket/domain'
import { z } from 'zod'
import type { Settings } from '../context.ts'

const fee = typedRupees.pipe(amountBetween(0, 1_000_000))
const price = typedRupees.pipe(amountBetween(100, 100_000_000))
const percent = z
  .string()
  .transform((text) => parseScaled(text.replace('%', ''), 2))
  .pipe(z.int('Enter a percentage, such as 2.5.').max(BASIS_POINTS, 'Enter at most 100.'))

const environment = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string().trim().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().trim().optional(),
  GOOGLE_ANDROID_CLIENT_IDS: z.string().default(''),
  COURIER_BASE_RUPEES: fee.default(defaultCourierRates.base),
  COURIER_PER_KG_RUPEES: fee.default(defaultCourierRates.perStartedKg),
  COMMISSION_PERCENT: percent.default(0),
  ANSWER_WITHIN_HOURS: typedCount.pipe(z.int().min(1).max(720)).default(72),
  PAYABLE_AFTER_DAYS: typedCount.pipe(z.int().min(0).max(90)).default(7),
  BASIC_PLAN_RUPEES: price.default(defaultPlanPrices.basic),
  PRO_PLAN_RUPEES: price.default(defaultPlanPrices.pro),
  SUPPORT_CREDIT_CAP_RUPEES: price.default(500_000),
  SUPPORT_DAILY_CAP_RUPEES: price.default(2_500_000),
  EXPO_PUSH_URL: z.url().default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
})

export type OperatorSettings = Omit<Settings, 'mode' | 'topUps'> & {
  googleClientIds: string[]
  expoPush: { url: string; accessToken?: string }
}

/** Reads the settings that every mode shares, or names each one that is wrong. */
export function readSettings(variables: NodeJS.ProcessEnv): OperatorSettings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()))
  const { data: env, error } = environment.safeParse(given)
  if (!env)
    throw new Error(
      [
        'These settings are wrong:',
        ...error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`),
      ].join('\n'),
    )

  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId = null } = env
  return {
    google: webClientId ? { webClientId, iosClientId } : null,
    googleClientIds: [
      webClientId,
      iosClientId,
      ...env.GOOGLE_ANDROID_CLIENT_IDS.split(/[\s,]+/),
    ].flatMap((id) => id || []),
    courier: { base: env.COURIER_BASE_RUPEES, perStartedKg: env.COURIER_PER_KG_RUPEES },
    commissionBasisPoints: env.COMMISSION_PERCENT,
    answerWithinHours: env.ANSWER_WITHIN_HOURS,
    payableAfterDays: env.PAYABLE_AFTER_DAYS,
    planPrices: { basic: env.BASIC_PLAN_RUPEES, pro: env.PRO_PLAN_RUPEES },
    creditCaps: { each: env.SUPPORT_CREDIT_CAP_RUPEES, daily: env.SUPPORT_DAILY_CAP_RUPEES },
    expoPush: { url: env.EXPO_PUSH_URL, accessToken: env.EXPO_ACCESS_TOKEN },
  }
}
