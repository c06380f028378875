import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { type Route, statusOf } from '@forecourt/contract'
import type { Express, Request, RequestHandler, Response } from 'express'
import type { Call, Handler } from '@/controllers/handler'
import { bearerOf, identify, languageOf } from '@/middlewares/identify'
import { type Input, perform } from '@/middlewares/perform'
import { addressOf, limitRate, type Rate } from '@/middlewares/rateLimit'
import { discardFile, readFile, readJson } from '@/middlewares/readBody'
import { unlessDown } from '@/utils/outage'
import Payload from '@/utils/Payload'

interface Options {
  /** For a public route; by default a visitor's, for reads or for writes. */
  rate?: Rate
  /** The largest file that an upload route takes. */
  fileBytes?: number
  /** Reads the body of a route that takes more than JSON. */
  read?: RequestHandler
  /**
   * A signed-in write that has slow or outside work, or nothing to store, runs outside a
   * transaction and calls `commit` itself.
   */
  slow?: true
  /** Serves only the requests that pass; the others go on to the next endpoint of the same path. */
  when?: (request: Request) => boolean
}

export interface Endpoint extends Options {
  route: Route
  handler: (call: Call<Route>) => unknown
}

/** One line of a routes table: a route of the contract and its handler. */
export const endpoint = <R extends Route>(route: R, handler: Handler<R>, options: Options = {}): Endpoint => ({
  route,
  handler: handler as Endpoint['handler'],
  ...options,
})

const digestOfFile = async (path: string): Promise<string> => {
  const hash = createHash('sha256')
  await pipeline(createReadStream(path), hash)
  return hash.digest('base64url')
}

const inputOf = async (request: Request, response: Response): Promise<Input> => {
  const { file } = request
  const key = request.method === 'POST' ? request.get('Idempotency-Key') : undefined
  return {
    caller: response.locals.caller,
    params: request.params as Record<string, string>,
    // A form sends a filter that is not set as an empty parameter.
    query: Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== '')),
    body: request.body ?? {},
    file: file && { path: file.path, name: String(request.body?.file_name ?? file.originalname).slice(0, 100) },
    fileDigest: key && file ? await digestOfFile(file.path) : undefined,
    bearer: bearerOf(request),
    address: addressOf(request),
    language: languageOf(request),
    key,
  }
}

const answer =
  (served: Endpoint): RequestHandler =>
  async (request, response) => {
    const result = await inputOf(request, response)
      .then((input) => unlessDown(() => perform(served, input)))
      .finally(() => discardFile(request.file))
    response.status(statusOf(served.route)).setHeader('Cache-Control', 'no-store')
    if (!(result instanceof Payload)) {
      response.json(response.statusCode === 204 ? undefined : result)
    } else if (Buffer.isBuffer(result.content)) {
      response.type(result.type).set(result.headers).send(result.content)
    } else {
      await pipeline(result.content, response.type(result.type).set(result.headers))
    }
  }

const guardsOf = ({ route, rate, fileBytes = 0, read = readJson, when }: Endpoint): RequestHandler[] => {
  const choose: RequestHandler = (request, _response, next) => next(when?.(request) ? undefined : 'route')
  return [
    when && choose,
    route.access === 'public'
      ? limitRate(rate ?? (route.method === 'get' ? 'visitorRead' : 'visitorWrite'))
      : identify(route.access),
    route.upload ? readFile(fileBytes) : route.body && read,
  ].filter((guard) => guard !== undefined)
}

/** Serves endpoints. Paths without parameters go first, so that /leads/export is not taken for /leads/{id}. */
export const mount = (app: Express, endpoints: Endpoint[]): void => {
  const hasParameters = ({ route }: Endpoint): number => Number(route.path.includes('{'))
  for (const served of endpoints.toSorted((one, other) => hasParameters(one) - hasParameters(other))) {
    app[served.route.method](served.route.path.replace(/\{(\w+)\}/g, ':$1'), ...guardsOf(served), answer(served))
  }
}
