export type Sending = {
  url: string
  headers: Record<string, string>
  form: FormData
  signal: AbortSignal
  onProgress?: (fraction: number) => void
}

/** A phone's fetch reports no progress, so `onProgress` is never called here. */
export function sendForm({ url, headers, form, signal }: Sending): Promise<Response> {
  return fetch(url, { method: 'POST', headers, body: form, signal })
}
