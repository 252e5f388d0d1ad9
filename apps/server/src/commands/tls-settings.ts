import { z } from 'zod'
import { type CertificateFiles, readCertificate, type Tls } from '../platform/http/tls.ts'
import { wrongSetting } from './environment.ts'

const proxies = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) =>
      z
        .array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))
        .min(1)
        .safeParse(list).success && !list.some((range) => range.endsWith('/0')),
    'Enter the addresses that your proxy connects from, such as 127.0.0.1 or 10.0.0.0/24.',
  )

function checked(files: CertificateFiles, context: z.RefinementCtx): CertificateFiles {
  try {
    readCertificate(files)
    return files
  } catch (error) {
    const reason = `This and TLS_KEY_FILE must be a certificate and its key, as PEM files (${(error as Error).message}).`
    return wrongSetting(context, 'TLS_CERT_FILE', reason)
  }
}

export const tlsEnvironment = z
  .object({
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY: proxies.optional(),
  })
  .transform(({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TLS_PROXY }, context): Tls => {
    if (cert && key) return { files: checked({ cert, key }, context), proxies: TLS_PROXY }
    if (cert) return wrongSetting(context, 'TLS_KEY_FILE', 'Enter the certificate’s key file.')
    if (key) return wrongSetting(context, 'TLS_CERT_FILE', 'Enter the key’s certificate file.')
    if (TLS_PROXY) return { proxies: TLS_PROXY }
    return wrongSetting(
      context,
      'TLS_PROXY',
      'Enter the address of the proxy that handles TLS, or set TLS_CERT_FILE and TLS_KEY_FILE.',
    )
  })
