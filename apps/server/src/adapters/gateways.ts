import type { z } from 'zod'
import type { Gateway } from './payment-provider.ts'
import { razorpay } from './razorpay/gateway.ts'
import { razorpaySettings } from './razorpay/settings.ts'

/** The gateway that the environment sets up, if any. Another gateway is chosen here, and nowhere else. */
export const paymentGateway: z.ZodType<Gateway | null> = razorpaySettings.transform(
  (settings) => settings && razorpay(settings),
)
