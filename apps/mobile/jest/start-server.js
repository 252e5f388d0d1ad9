const { startDemo } = require('../../../scripts/system/demo.ts')

/** The real server, on new data. Test workers find it where a built app would. */
module.exports = async function startServer() {
  // This only makes the app offer Google's button. Its stand-in answers with the demo's own tokens.
  process.env.GOOGLE_WEB_CLIENT_ID = 'tests.apps.googleusercontent.com'
  globalThis.demo = await startDemo(require.resolve('../../server/src/main.ts'))
  process.env.EXPO_PUBLIC_API_URL = globalThis.demo.url
}
