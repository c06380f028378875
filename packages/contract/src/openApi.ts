import { z } from 'zod'
import { API } from './api'
import { errorSchema } from './common'
import { type Route, statusOf } from './route'

const schemaOf = (schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema => {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' })
  return described
}

const json = (schema: object): object => ({ 'application/json': { schema } })

const FILE = {
  'multipart/form-data': {
    schema: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
  },
}

const parametersOf = ({ path, query, method, access }: Route): object[] => {
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {}
  return [
    ...[...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(method === 'post' && access !== 'public'
      ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }]
      : []),
  ]
}

const operationOf = (area: string, name: string, route: Route): object => {
  const { summary, access, body, upload, response, produces } = route
  const request = upload ? FILE : body && json(schemaOf(body, 'input'))
  return {
    operationId: `${area}.${name}`,
    tags: [area],
    summary: access === 'owner' ? `${summary} (owners only)` : summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: request && { required: true, content: request },
    responses: {
      [statusOf(route)]: {
        description: 'Success',
        content: produces ? { [produces]: {} } : response && json(schemaOf(response, 'output')),
      },
      default: { description: 'A refusal or a fault', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  }
}

/** The OpenAPI 3.1 document of a server. */
export const describeApi = (url: string): object => {
  const paths: Record<string, object> = {}
  for (const [area, routes] of Object.entries(API)) {
    for (const [name, route] of Object.entries(routes)) {
      paths[route.path] = { ...paths[route.path], [route.method]: operationOf(area, name, route) }
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Forecourt', version: '1' },
    servers: [{ url }],
    paths,
    components: {
      schemas: { Error: schemaOf(errorSchema, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  }
}
