// Requests reach the real server through Node, and their forms are encoded by the code that a phone runs.
const { timeoutManager } = require('@tanstack/react-query')
const { convertFormDataAsync } = require('expo/build/winter/fetch/convertFormData')
const { installFormDataPatch } = jest.requireActual('expo/build/winter/FormData')

const { nodeNetwork } = globalThis
const FormData = installFormDataPatch(require('react-native/Libraries/Network/FormData').default)

async function encode({ body: form, headers, ...request }) {
  const { body, boundary } = await convertFormDataAsync(form)
  const typed = new Headers(headers)
  typed.set('content-type', `multipart/form-data; boundary=${boundary}`)
  return { ...request, body, headers: typed }
}

async function fetch(url, request) {
  const response = await nodeNetwork.fetch(
    url,
    request?.body instanceof FormData ? await encode(request) : request,
  )
  // Node would parse it outside the test's sandbox, where its objects do not count as plain ones.
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) })
}

for (const [name, value] of Object.entries({ ...nodeNetwork, fetch, FormData }))
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true })

// The cache's clean-up timers would keep Jest waiting for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (work, delayMs) => setTimeout(work, delayMs).unref(),
  setInterval: (work, delayMs) => setInterval(work, delayMs).unref(),
  clearTimeout,
  clearInterval,
})
