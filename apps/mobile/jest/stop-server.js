module.exports = () => globalThis.demo.stop()
