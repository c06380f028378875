const { once } = require('node:events')

module.exports = async () => {
  globalThis.standin.disconnect()
  await once(globalThis.standin, 'exit')
}
