import { startProvider } from '@/standin/provider'
import type { TestMember } from './client'

/** A stand-in provider, with shortcuts for connecting to it and reading its calls. */
const providerForTests = async () => {
  const provider = await startProvider()
  return {
    ...provider,
    connect: (owner: TestMember, kind = 'social_a') =>
      connectChannel(owner, kind, { mode: 'connector', url: provider.url, secret: provider.view().secret }),
    /** The methods called for one record, in order. */
    callsFor: (id: string) =>
      provider
        .view()
        .calls.filter(({ path }) => path.endsWith(id))
        .map(({ method }) => method),
    /** The body that is live for one record. */
    liveBody: (id: string): any => Object.entries(provider.view().live).find(([path]) => path.endsWith(id))?.[1].body,
  }
}

export type TestProvider = Awaited<ReturnType<typeof providerForTests>>

/** A business's channel of one kind. */
export const channelOf = async (member: TestMember, kind = 'social_a') =>
  (await member.get('/channels').expect(200)).body.items.find((channel: any) => channel.kind === kind)

export const connectChannel = async (owner: TestMember, kind: string, wish: object) =>
  (await owner.post(`/channels/${(await channelOf(owner, kind)).id}/connect`, wish).expect(200)).body

/** Gives a test file a way to start providers, which last as long as its channels' hourly checks do. */
export const useProviders = () => {
  const started: TestProvider[] = []
  afterEach(() => started.forEach((provider) => provider.script({ hold: false })))
  afterAll(() => Promise.all(started.map((provider) => provider.stop())))
  return async () => {
    const provider = await providerForTests()
    started.push(provider)
    return provider
  }
}
