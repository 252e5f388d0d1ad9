import { z } from 'zod'
import type { S3Settings } from '../platform/s3-disk.ts'
import { wrongSetting } from './environment.ts'

/** Null if none of the variables is set. The keys are always given, so the client never goes looking for any. */
export const s3Environment = z
  .object({
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().optional(),
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: 'Enter an address, such as https://s3.example.com.' })
      .optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .transform((env, context): S3Settings | null => {
    if (Object.keys(env).length === 0) return null
    const needed = (name: keyof typeof env): string =>
      env[name] ?? wrongSetting(context, name, 'This is needed to keep files in S3.')
    return {
      bucket: needed('S3_BUCKET'),
      region: needed('S3_REGION'),
      endpoint: env.S3_ENDPOINT,
      credentials: {
        accessKeyId: needed('S3_ACCESS_KEY_ID'),
        secretAccessKey: needed('S3_SECRET_ACCESS_KEY'),
      },
    }
  })
