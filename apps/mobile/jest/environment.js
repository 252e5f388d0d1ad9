const PhoneEnvironment = require('jest-expo/src/preset/nativeEnvironment')

/** jest-expo stubs the network. This keeps Node's own for the set-up to put back. */
module.exports = class extends PhoneEnvironment {
  constructor(config, context) {
    super(config, context)
    this.global.nodeNetwork = { fetch, WebSocket, Blob, File, AbortController, Headers, Response }
  }
}
