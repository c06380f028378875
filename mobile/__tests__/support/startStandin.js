const { fork } = require('node:child_process')
const path = require('node:path')

/** Runs `standin.mts` outside Jest, which would load the backend's test helpers as if for a phone. */
module.exports = () =>
  new Promise((resolve, reject) => {
    globalThis.standin = fork(path.join(__dirname, 'standin.mts'), { execArgv: ['--import', 'tsx'] })
      .once('message', (seeded) => {
        process.env.STANDIN = JSON.stringify(seeded)
        resolve()
      })
      .once('exit', () => reject(new Error('The stand-in did not start. Is it built? Run "npm run build server".')))
  })
