import { addSeller, PASSWORD, signUpAt } from '../../../backend/__tests__/support/client'
import { spawnServer } from '../../../backend/__tests__/support/process'

/** A business with one of everything, so that every screen has something to draw. */
const seed = async (url: string) => {
  const owner = await signUpAt(url)
  await addSeller(owner)
  const vehicle = await owner.addCarWithPhoto()
  return { email: owner.member.email, password: PASSWORD, ids: { vehicle: vehicle.id } }
}

const server = await spawnServer({ HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_FACTOR: '1000' }, ['standin.js'])
process.once('disconnect', server.stop)
try {
  process.send!({ url: server.url, ...await seed(server.url) })
} catch (error) {
  await server.stop()
  throw error
}
