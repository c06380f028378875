import type { z } from 'zod'

/** Who may call a route: anyone, any signed-in member, or an owner. */
export type Access = 'public' | 'member' | 'owner'

/** One operation of the API: the single source for validation, client types and the OpenAPI document. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  summary: string
  access: Access
  query?: z.ZodObject
  body?: z.ZodType
  /** The request is multipart, with one `file`. */
  upload?: true
  /** Absent when the answer is 204, or is of the media type `produces`. */
  response?: z.ZodType
  produces?: string
  /** The answer is 201. */
  creates?: true
}

type ParamNames<Path extends string> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>
/** What a client sends. */
export type QueryInput<R extends Route> = R extends { query: infer S extends z.ZodType } ? z.input<S> : undefined
export type BodyInput<R extends Route> = R extends { body: infer S extends z.ZodType } ? z.input<S> : undefined
/** What the server has after validation. */
export type QueryOf<R extends Route> = R extends { query: infer S extends z.ZodType } ? z.output<S> : undefined
export type BodyOf<R extends Route> = R extends { body: infer S extends z.ZodType } ? z.output<S> : undefined
export type ResponseOf<R extends Route> = R extends { response: infer S extends z.ZodType } ? z.output<S> : undefined

/** Declares a route, keeping its literal types. */
export const route = <const R extends Route>(definition: R): R => definition

/** A route's path with its parameters filled in. */
export const pathOf = <R extends Route>({ path }: R, params?: ParamsOf<R>): string =>
  path.replace(/\{(\w+)\}/g, (_, name: keyof ParamsOf<R>) => encodeURIComponent(params?.[name] ?? ''))

/** The status of a route's successful answer. */
export const statusOf = ({ creates, response, produces }: Route): number => {
  if (creates) {
    return 201
  }
  return response || produces ? 200 : 204
}
