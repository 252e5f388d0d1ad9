import type { Sending } from './send-form'

/** Only XMLHttpRequest tells a page how much of an upload has gone. */
export function sendForm({ url, headers, form, signal, onProgress }: Sending): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
    request.upload.addEventListener('progress', ({ loaded, total }) => onProgress?.(loaded / total))
    request.addEventListener('loadend', () => {
      if (request.status === 0) reject(new Error('The upload did not finish'))
      else resolve(new Response(request.responseText, { status: request.status }))
    })
    signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}
