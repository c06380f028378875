import { once } from 'node:events'

export default async () => {
  const child = (globalThis as any).testDatabase
  child.stdin.end()
  await once(child, 'exit')
}
