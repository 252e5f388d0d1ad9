import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { getCACertificates, setDefaultCACertificates } from 'node:tls'
import { generate } from 'selfsigned'

/** Writes a new certificate for 127.0.0.1, which this process then trusts. Gives the settings that name it. */
export async function writeCertificate(
  folder: string,
): Promise<{ TLS_CERT_FILE: string; TLS_KEY_FILE: string }> {
  const pems = await generate([{ name: 'commonName', value: crypto.randomUUID() }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  })
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') }
  await writeFile(files.TLS_CERT_FILE, pems.cert)
  await writeFile(files.TLS_KEY_FILE, pems.private)
  setDefaultCACertificates([...getCACertificates(), pems.cert])
  return files
}
